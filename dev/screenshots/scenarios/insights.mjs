import { completeSteps, startMission } from '../../browser/sosActions.mjs';
import { MS_PER_DAY, MS_PER_HOUR } from '../../timeUnits.mjs';

const fixture = 'insights-forecast';
const FORECAST_TITLE = /^Cravings likely/;

const openInsights = app => app.pressTab('Insights');

async function openRange(app, label) {
  await openInsights(app);
  await app.pressRadio(label);
}

const openAllTime = app => openRange(app, 'All time');

async function pressInInsights(app, name) {
  await openInsights(app);
  await app.pressButton(name);
}

const startPlan = app => pressInInsights(app, /^Make an if-then plan/);

export const SCENARIOS = [
  { name: 'insights-empty', fixture: 'day-0', run: openInsights },
  { name: 'insights-1-entry', fixture: 'insights-1-entry', run: openInsights },
  { name: 'insights-30-entries', fixture: 'insights-30-entries', run: openInsights },
  { name: 'insights-week', fixture, run: openInsights },
  { name: 'insights-earlier-week', fixture, run: app => pressInInsights(app, 'Previous week') },
  {
    name: 'insights-week-without-cravings',
    fixture: 'insights-30-entries',
    async run(app) {
      await app.advanceClock(7 * MS_PER_DAY);
      await openInsights(app);
    },
  },
  {
    name: 'insights-no-triggers',
    fixture: 'insights-strong-cravings',
    run: openInsights,
    scrollToText: 'No triggers tagged here',
  },
  { name: 'insights-triggers', fixture, run: openInsights, scrollToText: 'Automatic reaching' },
  { name: 'insights-protocols', fixture, run: openInsights, scrollToText: 'Not tried yet' },
  { name: 'insights-4-weeks', fixture, run: app => openRange(app, '4 weeks') },
  { name: 'insights-all-time', fixture: 'premium-five-years', run: openAllTime },
  { name: 'insights-all-time-sparse', fixture: 'premium-weekly-peak', run: openAllTime },
  {
    name: 'insights-heatmap-peak',
    fixture: 'premium-weekly-peak',
    run: openAllTime,
    scrollToText: 'Thu',
  },
  {
    name: 'insights-heatmap-no-pattern',
    fixture: 'premium-1-entry',
    run: openAllTime,
    scrollToText: 'Thu',
  },
  { name: 'insights-unchanged-week', fixture: 'insights-steady', run: openInsights },
  {
    name: 'insights-tied-triggers',
    fixture: 'insights-steady',
    run: openInsights,
    scrollToText: 'No single trigger leads',
  },
  {
    name: 'insights-no-ratings',
    fixture: 'insights-1-slip',
    run: openInsights,
    scrollToText: 'No intensity ratings here',
  },
  { name: 'insights-forecast-card', fixture, scrollToText: FORECAST_TITLE },
  { name: 'insights-forecast-sheet', fixture, run: app => app.pressButton(FORECAST_TITLE) },
  {
    name: 'insights-forecast-tomorrow',
    fixture,
    async run(app) {
      await app.advanceClock(7 * MS_PER_HOUR);
      await app.pressButton(FORECAST_TITLE);
    },
  },
  {
    name: 'insights-forecast-learning',
    fixture: 'insights-dominant-trigger',
    run: app => pressInInsights(app, /^Your forecast is still learning/),
  },
  {
    name: 'insights-early-warning',
    fixture: 'insights-dominant-trigger',
    scrollToText: /keeps coming up$/,
  },
  {
    name: 'insights-early-warning-rise',
    fixture: 'insights-strong-cravings',
    scrollToText: 'Strong cravings are up',
  },
  {
    name: 'insights-plans-empty',
    fixture: 'day-0',
    run: app => pressInInsights(app, 'If-then plans'),
  },
  { name: 'insights-plans-list', fixture, run: app => pressInInsights(app, 'If-then plans') },
  { name: 'insights-plan-editor', fixture, run: app => pressInInsights(app, /^Work pressure, /) },
  { name: 'insights-plan-new', fixture, run: startPlan },
  {
    name: 'insights-plan-errors',
    fixture,
    async run(app) {
      await startPlan(app);
      await app.pressButton('Save plan');
    },
  },
  {
    name: 'insights-plan-custom',
    fixture,
    async run(app) {
      await pressInInsights(app, 'If-then plans');
      await app.pressButton(/^If I feel anxious/);
    },
    scrollToText: 'Then I will…',
  },
  { name: 'insights-sos-breathing', fixture, run: app => startMission(app, 'Stress spike', 2) },
  {
    name: 'insights-sos-action',
    fixture,
    async run(app) {
      await startMission(app, 'Stress spike', 0);
      await app.pressButton('Skip this step');
      await app.pressButton('Skip this step');
    },
  },
  {
    name: 'insights-slip-review',
    fixture,
    async run(app) {
      await completeSteps(app, 'Stress spike');
      await app.pressButton('I slipped');
    },
    scrollToText: 'Make an if-then plan',
  },
];
