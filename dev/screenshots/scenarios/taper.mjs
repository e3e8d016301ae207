import { completeSteps } from '../../browser/sosActions.mjs';

const openTaperPage = app => app.pressButton(/^Your taper/);

async function openEditPage(app) {
  await openTaperPage(app);
  await app.pressButton('Edit plan');
}

async function enterStepSize(app, text) {
  await openEditPage(app);
  await app.pressRadio('Step size');
  await app.enterText('Each step lowers the limit by', text);
}

async function openQuitNowSheet(app) {
  await openEditPage(app);
  await app.pressButton('Start Day 0 now');
}

const waitForDayZeroPage = app => app.waitForText('Landfall');

async function openDoseSheet(app) {
  await app.pressTab('Log');
  await app.pressButton('Log a dose');
}

async function logDoseAfterSos(app) {
  await completeSteps(app, 'Withdrawal wave');
  await app.pressButton('I used');
  await app.waitForText('Added to today’s dose');
}

export const SCENARIOS = [
  { name: 'taper-home', fixture: 'taper-halfway' },
  { name: 'taper-home-first-day', fixture: 'taper-first-day' },
  { name: 'taper-home-over-limit', fixture: 'taper-7-days' },
  { name: 'taper-home-hold-offer', fixture: 'taper-over-limit', scrollToText: 'Hold this step' },
  { name: 'taper-home-missed-day', fixture: 'taper-missed-day' },
  { name: 'taper-page', fixture: 'taper-halfway', run: openTaperPage },
  { name: 'taper-page-first-day', fixture: 'taper-first-day', run: openTaperPage },
  {
    name: 'taper-page-last-day',
    fixture: 'taper-last-day',
    run: openTaperPage,
    scrollToText: 'Nothing more to buy',
  },
  { name: 'taper-page-over-limit', fixture: 'taper-over-limit', run: openTaperPage },
  { name: 'taper-page-7-days', fixture: 'taper-7-days', run: openTaperPage },
  { name: 'taper-page-180-days', fixture: 'taper-180-days', run: openTaperPage },
  {
    name: 'taper-page-end',
    fixture: 'taper-180-days',
    run: openTaperPage,
    scrollToText: 'Earlier days',
  },
  {
    name: 'taper-history',
    fixture: 'taper-over-limit',
    async run(app) {
      await openTaperPage(app);
      await app.pressButton('All earlier days');
    },
  },
  {
    name: 'taper-typed-total',
    fixture: 'taper-halfway',
    run: app => app.pressButton(/^Pouches today/),
  },
  { name: 'taper-edit-unchanged', fixture: 'taper-7-days', run: openEditPage },
  {
    name: 'taper-edit-end-date',
    fixture: 'taper-halfway',
    async run(app) {
      await openEditPage(app);
      await app.pickDate('Taper end date', '2027-01-28');
    },
  },
  { name: 'taper-edit-step-size', fixture: 'taper-halfway', run: app => enterStepSize(app, '1.5') },
  {
    name: 'taper-edit-invalid-step',
    fixture: 'taper-halfway',
    async run(app) {
      await enterStepSize(app, '4');
      await app.pressButton('Save plan');
    },
  },
  {
    name: 'taper-edit-hold',
    fixture: 'taper-over-limit',
    run: app => app.pressButton('Hold this step'),
  },
  { name: 'taper-edit-quit-now', fixture: 'taper-halfway', run: openQuitNowSheet },
  {
    name: 'taper-ended-early',
    fixture: 'taper-halfway',
    async run(app) {
      await openQuitNowSheet(app);
      await app.pressButton('End taper and start');
      await app.pressButton('Continue');
      await app.pressButton('Settings');
      await app.pressButton(/^Your record/);
      await app.pressButton(/^From 10/);
    },
  },
  { name: 'taper-log-dose', fixture: 'taper-180-days', run: openDoseSheet },
  { name: 'taper-log-dose-over-limit', fixture: 'taper-over-limit', run: openDoseSheet },
  { name: 'taper-sos-used', fixture: 'taper-halfway', run: logDoseAfterSos },
  { name: 'taper-sos-used-over-limit', fixture: 'taper-over-limit', run: logDoseAfterSos },
  { name: 'day-zero', fixture: 'taper-completed-today', run: waitForDayZeroPage },
  { name: 'day-zero-late', fixture: 'taper-completed-last-week', run: waitForDayZeroPage },
  { name: 'day-zero-cold-turkey', fixture: 'quit-date-arrived', run: waitForDayZeroPage },
  {
    name: 'taper-extension',
    fixture: 'taper-completed-last-week',
    run: app => app.pressButton('I need more time'),
  },
  {
    name: 'taper-extension-over-limit',
    fixture: 'taper-completed-over-limit',
    run: app => app.pressButton('I need more time'),
  },
  {
    name: 'taper-extension-during-taper',
    fixture: 'taper-over-limit',
    run: app => app.pressButton('New plan'),
  },
];
