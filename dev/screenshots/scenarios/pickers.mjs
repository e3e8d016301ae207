import { combineSteps, pressButton } from '../scenarioSteps.mjs';

/** Presses the buttons `buttonNames` in order. */
function createScenario(name, buttonNames) {
  const run = combineSteps(buttonNames.map(pressButton));
  return { name: `picker-${name}`, fixture: 'vape-day-12', run };
}

export const SCENARIOS = [
  createScenario('date', ['Settings', /^Quit date/, /^Quit date, /]),
  createScenario('time', ['Settings', /^Reminders/, 'Add a time']),
  createScenario('product', ['Settings', /^Product/, /^What you’re quitting, /]),
  createScenario('currency', ['Settings', /^Price/, /^Currency, /]),
  createScenario('country', ['SOS', 'Talk to a person', /^Country, /]),
];
