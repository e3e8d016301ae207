const openMilestone = app => app.pressButton(/milestone/i);

export const SCENARIOS = [
  { name: 'home-approach', fixture: 'quit-date-ahead' },
  { name: 'home-approach-far', fixture: 'quit-date-in-180-days' },
  { name: 'home-approach-today', fixture: 'quit-time-today' },
  { name: 'home-day-0', fixture: 'day-0' },
  { name: 'home-day-12', fixture: 'vape-day-12' },
  { name: 'home-day-41', fixture: 'pouch-day-41' },
  { name: 'home-day-200', fixture: 'cigarette-day-200' },
  { name: 'home-day-400', fixture: 'snus-day-400' },
  { name: 'home-after-slip', fixture: 'day-3-after-slip' },
  { name: 'home-second-attempt', fixture: 'second-attempt-ahead', scrollToText: 'You’ll save' },
  { name: 'home-second-attempt-day-3', fixture: 'base-from-earlier-attempt' },
  { name: 'home-stats-dollars', fixture: 'cigarette-day-200', scrollToText: 'Saved so far' },
  { name: 'home-stats-kronor', fixture: 'eleven-years', scrollToText: 'Saved so far' },
  { name: 'home-stats-rupiah', fixture: 'savings-in-rupiah', scrollToText: 'Saved so far' },
  { name: 'home-full', fixture: 'eleven-years' },
  { name: 'home-full-scrolled', fixture: 'eleven-years', scrollToText: 'and 2 more' },
  { name: 'home-milestone-before-day-0', fixture: 'quit-date-ahead', run: openMilestone },
  { name: 'home-milestone-habit', fixture: 'vape-day-12', run: openMilestone },
  { name: 'home-milestone-health', fixture: 'cigarette-day-200', run: openMilestone },
  { name: 'home-milestone-reached', fixture: 'eleven-years', run: openMilestone },
];
