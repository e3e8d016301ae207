import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/calendar';
import { SOURCES } from '../sources';

/**
 * Every milestone, shortest first, with text that holds for all nicotine types. Text without a
 * `source` describes the habit and makes no health claim. Stored unlocks reference `id`.
 * From 6 months, `durationMs` is the mean calendar length rounded up to whole days, except that
 * 1 year is 365 days, like the last level of the base.
 */
export const COMMON_MILESTONES = [
  {
    id: '20-minutes',
    name: '20 min',
    durationMs: 20 * MS_PER_MINUTE,
    headline: 'You’ve started',
    description:
      'The first milestone is short on purpose. Every later one is made of minutes like these.',
  },
  {
    id: '2-hours',
    name: '2 hours',
    durationMs: 2 * MS_PER_HOUR,
    headline: 'Nicotine down by half',
    description:
      'Without a new dose or nicotine replacement, the level in your blood halves about every two hours.',
    source: SOURCES.nicotineClearance,
  },
  {
    id: '8-hours',
    name: '8 hours',
    durationMs: 8 * MS_PER_HOUR,
    headline: 'Your body starts adjusting',
    description:
      'Withdrawal usually begins 4 to 24 hours after the last dose. Feeling on edge now is expected, and temporary.',
    source: SOURCES.withdrawalCourse,
  },
  {
    id: '24-hours',
    name: '24 hours',
    durationMs: 24 * MS_PER_HOUR,
    headline: 'The last dose has cleared',
    description:
      'After a full day, almost none of that nicotine is left in your blood. Nicotine replacement keeps some there on purpose.',
    source: SOURCES.nicotineClearance,
  },
  {
    id: '48-hours',
    name: '48 hours',
    durationMs: 48 * MS_PER_HOUR,
    headline: 'Two nights behind you',
    description:
      'In one study, smokers woke more often 24 to 36 hours after stopping. A broken night now can be part of withdrawal.',
    source: SOURCES.sleep,
  },
  {
    id: '72-hours',
    name: '72 hours',
    durationMs: 72 * MS_PER_HOUR,
    headline: 'Withdrawal nears its peak',
    description:
      'Nicotine withdrawal tends to peak near the third day, then fades over three to four weeks.',
    source: SOURCES.withdrawalCourse,
  },
  {
    id: '5-days',
    name: '5 days',
    durationMs: 5 * MS_PER_DAY,
    headline: 'A new morning routine',
    description:
      'You’ve started five mornings without the old habit. Keep whatever gets you through the first hour.',
  },
  {
    id: '1-week',
    name: '1 week',
    durationMs: 7 * MS_PER_DAY,
    headline: 'Past the steepest part',
    description:
      'In people who quit tobacco, irritability, anxiety and restlessness usually peak within the first week.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    id: '10-days',
    name: '10 days',
    durationMs: 10 * MS_PER_DAY,
    headline: 'Beyond the riskiest days',
    description:
      'Among smokers who quit without help, most relapses happen in the first eight days.',
    source: SOURCES.relapseCurve,
  },
  {
    id: '2-weeks',
    name: '2 weeks',
    durationMs: 14 * MS_PER_DAY,
    headline: 'Breaks are just breaks',
    description: 'Two weeks of meals, breaks and waiting around, with something else to reach for.',
  },
  {
    id: '3-weeks',
    name: '3 weeks',
    durationMs: 21 * MS_PER_DAY,
    headline: 'The fog tends to lift',
    description:
      'In people who quit tobacco, trouble concentrating usually lasts two to four weeks.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    id: '1-month',
    name: '1 month',
    durationMs: 30 * MS_PER_DAY,
    headline: 'Sleep tends to settle',
    description:
      'In people who quit tobacco, poor sleep and low mood usually pass within four weeks. If yours last longer, talk to a doctor.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    id: '6-weeks',
    name: '6 weeks',
    durationMs: 42 * MS_PER_DAY,
    headline: 'Weekends have a new shape',
    description:
      'Six weekends of late nights and slow mornings. Each one was practice for the next.',
  },
  {
    id: '9-weeks',
    name: '9 weeks',
    durationMs: 63 * MS_PER_DAY,
    headline: 'Off the shopping list',
    description: 'Nine weeks without checking how much is left or planning the next stop.',
  },
  {
    id: '3-months',
    name: '3 months',
    durationMs: 90 * MS_PER_DAY,
    headline: 'The brain readjusts',
    description:
      'In a small imaging study of smokers, nicotine receptors were at nonsmoker levels 6 to 12 weeks after quitting.',
    source: SOURCES.receptors,
  },
  {
    id: '4-months',
    name: '4 months',
    durationMs: 120 * MS_PER_DAY,
    headline: 'Mood is often steadier',
    description:
      'In a review of 26 studies, smokers who quit reported better mental health on average than those who kept going.',
    source: SOURCES.mood,
  },
  {
    id: '6-months',
    name: '6 months',
    durationMs: 183 * MS_PER_DAY,
    headline: 'Your new normal',
    description: 'Half a year of good days and hard ones, handled without your old routine.',
  },
  {
    id: '9-months',
    name: '9 months',
    durationMs: 274 * MS_PER_DAY,
    headline: 'Three seasons in',
    description:
      'Daily triggers are familiar by now. Plan for the rare ones: a trip, a party, bad news.',
  },
  {
    id: '1-year',
    name: '1 year',
    durationMs: 365 * MS_PER_DAY,
    headline: 'One full orbit',
    description:
      'You’ve been through a year of birthdays, deadlines and holidays. Your base is in full daylight.',
  },
  {
    id: '18-months',
    name: '18 months',
    durationMs: 548 * MS_PER_DAY,
    headline: 'The second time around',
    description: 'You’ve already been through every season and holiday once since you quit.',
  },
  {
    id: '2-years',
    name: '2 years',
    durationMs: 731 * MS_PER_DAY,
    headline: 'Part of who you are',
    description: 'Anyone you met in these two years knows you as someone who has quit.',
  },
  {
    id: '3-years',
    name: '3 years',
    durationMs: 1096 * MS_PER_DAY,
    headline: 'Past a thousand days',
    description: 'If a stray urge turns up, you have years of practice at letting one pass.',
  },
  {
    id: '5-years',
    name: '5 years',
    durationMs: 1827 * MS_PER_DAY,
    headline: 'Something you used to do',
    description: 'Five years of time, money and attention spent on other things.',
  },
  {
    id: '10-years',
    name: '10 years',
    durationMs: 3653 * MS_PER_DAY,
    headline: 'A decade on solid ground',
    description: 'It began with twenty minutes. The count goes on for as long as you like.',
  },
];
