import {
  combineSteps,
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '../scenarioSteps.mjs';

/** Returns a scenario that starts on the Log tab and runs `steps` in order. */
function createScenario({ name, fixture = 'log-varied', steps = [], ...options }) {
  const run = combineSteps([pressTab('Log'), ...steps]);
  return { name: `log-${name}`, fixture, run, ...options };
}

export const SCENARIOS = [
  { name: 'list' },
  { name: 'list-long-text', scrollToText: 'Wednesday, January 6' },
  { name: 'list-five-years', fixture: 'five-years' },
  { name: 'list-wins', fixture: 'vape-day-12', steps: [pressRadio('Wins')] },
  { name: 'list-undo', steps: [pressButton(/^Win, /), pressButton('Delete win')] },
  { name: 'list-taper', fixture: 'taper-over-limit' },
  { name: 'list-sos', scrollToText: 'SOS: Withdrawal wave' },
  { name: 'sos-sheet', steps: [pressButton(/^SOS: /)] },
  { name: 'empty', fixture: 'day-0' },
  { name: 'empty-before-day-0', fixture: 'quit-date-ahead' },
  { name: 'empty-cravings', fixture: 'taper-over-limit', steps: [pressRadio('Cravings')] },
  { name: 'empty-wins', fixture: 'taper-over-limit', steps: [pressRadio('Wins')] },
  { name: 'empty-slips', fixture: 'pouch-day-41', steps: [pressRadio('Slips')] },
  {
    name: 'form-craving',
    steps: [pressButton('Log a craving'), pressRadio('Intensity: 7'), pressCheckbox('Coffee')],
  },
  {
    name: 'form-craving-error',
    steps: [pressButton('Log a craving'), pressButton('Save craving')],
  },
  {
    name: 'form-custom-trigger',
    steps: [
      pressButton('Log a craving'),
      pressButton('More triggers'),
      pressButton('Add your own'),
    ],
  },
  {
    name: 'form-win',
    steps: [
      pressButton('Log a win'),
      pressCheckbox('Didn’t buy a pack'),
      pressCheckbox('Slept well'),
    ],
  },
  { name: 'form-win-error', steps: [pressButton('Log a win'), pressButton('Save win')] },
  {
    name: 'form-future-time',
    steps: [pressButton(/^Slip, /), app => app.pickDate('Date', '2027-01-08')],
    scrollToText: 'That time is in the future. Pick an earlier one.',
  },
  {
    name: 'form-other-time-zone',
    fixture: 'log-other-time-zone',
    steps: [pressButton(/^Win, /)],
    scrollToText: 'In the time zone where you logged it.',
  },
  { name: 'form-slip', fixture: 'vape-day-12', steps: [pressButton('Log a slip')] },
  {
    name: 'form-slip-errors',
    steps: [
      pressButton('Log a slip'),
      pressRadio('Other'),
      app => app.pickDate('Date', '2026-12-20'),
      enterText('Number of cigarettes', '900'),
      pressButton('Save slip'),
    ],
    scrollToText: 'How long ago',
  },
  { name: 'form-edit-craving', steps: [pressButton(/^Moderate craving, /)] },
  { name: 'form-edit-win', steps: [pressButton(/^Win, /)] },
  { name: 'form-edit-slip', steps: [pressButton(/^Slip, /)] },
  {
    name: 'form-discard',
    steps: [pressButton('Log a craving'), pressRadio('Intensity: 7'), pressButton('Close')],
  },
].map(createScenario);
