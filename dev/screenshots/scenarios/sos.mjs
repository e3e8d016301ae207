import { completeSteps, startMission } from '../../browser/sosActions.mjs';
import { MS_PER_DAY } from '../../timeUnits.mjs';

async function rateMission(app, title, { before, after } = { before: 8, after: 3 }) {
  await completeSteps(app, title);
  await app.pressRadio(`Craving before: ${before}`);
  await app.pressRadio(`Craving now: ${after}`);
}

async function endMission(app, title, outcomeLabel) {
  await rateMission(app, title);
  await app.pressButton(outcomeLabel);
}

const openSos = app => app.pressButton('SOS');

export const SCENARIOS = [
  { name: 'sos-list', fixture: 'vape-day-12', run: openSos },
  { name: 'sos-list-first-use', fixture: 'day-0', run: openSos, scrollToText: 'On the road' },
  { name: 'sos-list-pinned', fixture: 'sos-frequent-use', run: openSos },
  { name: 'sos-list-before-onboarding', run: app => app.pressButton(/Open SOS/) },
  {
    name: 'sos-step-breathing',
    fixture: 'vape-day-12',
    run: app => startMission(app, 'Just one hit', 12),
  },
  {
    name: 'sos-step-breathing-out',
    fixture: 'vape-day-12',
    async run(app) {
      await startMission(app, 'Just one hit', 14);
      await app.waitForText('Breathe out');
    },
  },
  { name: 'sos-step-delay', fixture: 'vape-day-12', run: app => startMission(app, 'Not sure', 44) },
  {
    name: 'sos-step-action',
    fixture: 'vape-day-12',
    run: app => startMission(app, 'Just one hit', 135),
  },
  {
    name: 'sos-step-reframe',
    fixture: 'vape-day-12',
    run: app => startMission(app, 'Just one hit', 162),
  },
  {
    name: 'sos-step-reframe-long-reasons',
    fixture: 'sos-frequent-use',
    run: app => startMission(app, 'Brain fog', 212),
  },
  { name: 'sos-step-pull-over', fixture: 'day-0', run: app => startMission(app, 'On the road', 0) },
  {
    name: 'sos-outcome-unrated',
    fixture: 'vape-day-12',
    run: app => completeSteps(app, 'Just one hit'),
  },
  {
    name: 'sos-outcome-before-rated',
    fixture: 'vape-day-12',
    async run(app) {
      await completeSteps(app, 'Just one hit');
      await app.pressRadio('Craving before: 8');
    },
  },
  { name: 'sos-outcome', fixture: 'vape-day-12', run: app => rateMission(app, 'Just one hit') },
  {
    name: 'sos-outcome-unchanged',
    fixture: 'vape-day-12',
    run: app => rateMission(app, 'Just one hit', { before: 6, after: 6 }),
  },
  {
    name: 'sos-outcome-higher',
    fixture: 'vape-day-12',
    run: app => rateMission(app, 'Just one hit', { before: 7, after: 10 }),
  },
  {
    name: 'sos-result-passed-first',
    fixture: 'day-0',
    run: app => endMission(app, 'Buy-urge', 'It passed'),
  },
  {
    name: 'sos-result-passed-unrelieved',
    fixture: 'vape-day-12',
    async run(app) {
      await rateMission(app, 'Just one hit', { before: 6, after: 6 });
      await app.pressButton('It passed');
    },
  },
  {
    name: 'sos-result-passed',
    fixture: 'vape-day-12',
    run: app => endMission(app, 'Just one hit', 'It passed'),
  },
  {
    name: 'sos-result-passed-frequent-use',
    fixture: 'sos-frequent-use',
    run: app => endMission(app, 'Brain fog', 'It passed'),
  },
  {
    name: 'sos-result-before-quit-date',
    fixture: 'quit-date-ahead',
    run: app => endMission(app, 'Buy-urge', 'I used'),
  },
  {
    name: 'sos-result-liquid-taper',
    fixture: 'taper-7-days',
    run: app => endMission(app, 'Buy-urge', 'I used'),
  },
  {
    name: 'sos-slip-review',
    fixture: 'vape-day-12',
    async run(app) {
      await endMission(app, 'Just one hit', 'I slipped');
      await app.waitForText('Course correction');
      await app.pressCheckbox('Work pressure');
    },
  },
  {
    name: 'sos-slip-review-deleted',
    fixture: 'vape-day-12',
    async run(app) {
      await endMission(app, 'Just one hit', 'I slipped');
      await app.pressButton(/^1 puff/);
      await app.pressButton('Delete slip');
    },
  },
  {
    name: 'sos-slip-review-day-0',
    fixture: 'day-0',
    run: app => endMission(app, 'Buy-urge', 'I slipped'),
  },
  {
    name: 'sos-slip-review-before-day-0',
    fixture: 'day-0',
    async run(app) {
      await endMission(app, 'Buy-urge', 'I slipped');
      await app.waitForText('Course correction');
      await app.advanceClock(-MS_PER_DAY);
    },
  },
  {
    name: 'sos-slip-review-daily-slips',
    fixture: 'sos-daily-slips',
    run: app => endMission(app, 'Buy-urge', 'I slipped'),
  },
  {
    name: 'sos-slip-review-good-match',
    fixture: 'sos-alcohol-plan',
    run: app => endMission(app, 'Social smoking', 'I slipped'),
    scrollToText: 'One adjustment',
  },
  {
    name: 'sos-slip-review-revise-plan',
    fixture: 'sos-alcohol-plan',
    async run(app) {
      await endMission(app, 'Social smoking', 'I slipped');
      await app.waitForText('Course correction');
      await app.pressCheckbox('Alcohol');
    },
    scrollToText: 'Revise your plan for “Alcohol”',
  },
  {
    name: 'sos-slip-review-backup',
    fixture: 'sos-frequent-use',
    run: app => endMission(app, 'Buy-urge', 'I slipped'),
  },
];
