import { combineSteps, pressButton } from '../scenarioSteps.mjs';

/** Opens Settings, presses the buttons `buttonNames` in order, then runs `steps`. */
function createScenario(name, fixture, buttonNames, ...steps) {
  const buttonSteps = ['Settings', ...buttonNames].map(pressButton);
  return { name: `settings-${name}`, fixture, run: combineSteps([...buttonSteps, ...steps]) };
}

const NEW_DATE_BUTTONS = [/^Start again/, 'Choose a new Day 0'];

export const SCENARIOS = [
  createScenario('top', 'vape-day-12', []),
  createScenario('top-countdown', 'quit-date-ahead', []),
  createScenario('middle', 'vape-day-12', [/^Widgets/, 'Back']),
  createScenario('about', 'vape-day-12', ['Terms', 'Back']),
  { ...createScenario('support', 'day-0', []), scrollToText: 'Contact support' },
  createScenario('product', 'vape-day-12', [/^Product/]),
  createScenario('product-error', 'vape-day-12', [/^Product/], async app => {
    await app.pickOption('What you’re quitting', 'Snus');
    await app.pressButton('Continue');
  }),
  createScenario('product-countdown', 'settings-second-attempt', [/^Product/]),
  createScenario('price', 'pouch-day-41', [/^Price/]),
  createScenario('price-new', 'pouch-day-41', [/^Price/], async app => {
    await app.enterText('Price per can', '7');
    await app.pressButton('Continue');
  }),
  createScenario('price-history', 'settings-price-history', [/^Price/], app =>
    app.pressRadio('Correct a mistake'),
  ),
  createScenario('price-effect', 'settings-price-history', [/^Price/], async app => {
    await app.pressRadio('Correct a mistake');
    await app.enterText('Price per pack', '14');
    await app.pressButton('Continue');
  }),
  createScenario('price-currency', 'settings-price-history', [/^Price/], app =>
    app.pickOption('Currency', /EUR/),
  ),
  createScenario('date-badges', 'vape-day-12', [/^Quit date/], async app => {
    await app.pickDate('Quit date', '2017-01-03');
    await app.pressButton('Continue');
  }),
  createScenario('date-correction', 'vape-day-12', [/^Quit date/]),
  createScenario('date-effect', 'vape-day-12', [/^Quit date/], async app => {
    await app.pickDate('Quit date', '2027-01-03');
    await app.pressButton('Continue');
  }),
  createScenario('date-error', 'settings-second-attempt', [/^Quit date/], async app => {
    await app.pressRadio('Already quit');
    await app.pickDate('Quit date', '2026-01-03');
  }),
  createScenario('date-taper', 'settings-second-attempt', [/^Quit date/], app =>
    app.pressRadio(/^Taper/),
  ),
  createScenario('date-during-taper', 'settings-during-taper', [/^Quit date/]),
  createScenario('date-taper-ending', 'settings-during-taper', [/^Quit date/], async app => {
    await app.pressRadio('Right now');
    await app.pressButton('Continue');
  }),
  createScenario('attempt-intro', 'settings-daily-slips', [/^Start again/]),
  createScenario('attempt-date', 'settings-daily-slips', NEW_DATE_BUTTONS),
  createScenario('attempt-product', 'settings-daily-slips', [...NEW_DATE_BUTTONS, /^Same as last/]),
  createScenario('attempt-effect', 'settings-daily-slips', [...NEW_DATE_BUTTONS, 'Continue']),
  createScenario('attempt-countdown', 'settings-second-attempt', ['Back']),
  createScenario('record', 'settings-second-attempt', [/^Your record/]),
  createScenario('record-taper', 'settings-after-taper', [/^Your record/]),
  createScenario('ended-taper', 'settings-after-taper', [/^Your record/, /^From 10/]),
  createScenario('protocols', 'settings-daily-slips', [/^Pinned protocols/]),
  createScenario('protocols-empty', 'day-0', [/^Pinned protocols/]),
  createScenario('triggers-empty', 'day-0', [/^Custom triggers/]),
  createScenario('triggers-list', 'settings-daily-slips', [/^Custom triggers/]),
  createScenario('triggers-add', 'day-0', [/^Custom triggers/, 'Add a trigger']),
  createScenario('triggers-edit', 'settings-daily-slips', [/^Custom triggers/, 'Night shift']),
  createScenario('sources', 'day-0', ['Sources']),
  { name: 'day-zero-missed', fixture: 'quit-date-missed', run: app => app.waitForText('Landfall') },
  {
    name: 'day-zero-reschedule',
    fixture: 'quit-date-missed',
    run: pressButton('I didn’t quit that day'),
  },
];
