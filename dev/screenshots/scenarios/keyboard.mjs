import { combineSteps, enterText, pressButton, pressRadio, pressTab } from '../scenarioSteps.mjs';

const OPEN_AMOUNT_STEP = [
  pressButton('Get started'),
  pressRadio(/^Cigarettes/),
  pressButton('Continue'),
];
const OPEN_PRICE_STEP = [
  ...OPEN_AMOUNT_STEP,
  enterText('Cigarettes a day', '15'),
  pressButton('Continue'),
];
const OPEN_CRAVING_FORM = [pressTab('Log'), pressButton('Log a craving')];
const OPEN_GOAL_SHEET = [pressButton(/^Set a savings goal/), pressButton('Set a goal')];

/** Runs `steps`, enters `text` in `focusedField` and presses `submitLabel`, if any, for its error. */
function createScenario({ name, fixture = 'vape-day-12', steps, focusedField, text, submitLabel }) {
  const submitSteps = submitLabel ? [pressButton(submitLabel)] : [];
  const run = combineSteps([...steps, enterText(focusedField, text), ...submitSteps]);
  return { name: `keyboard-${name}`, fixture, focusedField, run };
}

export const SCENARIOS = [
  {
    name: 'setup-amount',
    fixture: 'new-install',
    steps: OPEN_AMOUNT_STEP,
    focusedField: 'Cigarettes a day',
    text: '15',
  },
  {
    name: 'setup-price-error',
    fixture: 'new-install',
    steps: OPEN_PRICE_STEP,
    focusedField: 'Price per pack',
    text: '1,250',
    submitLabel: 'Continue',
  },
  {
    name: 'setup-pack-size-error',
    fixture: 'new-install',
    steps: [...OPEN_PRICE_STEP, enterText('Price per pack', '11.50')],
    focusedField: 'Cigarettes per pack',
    text: '',
    submitLabel: 'Continue',
  },
  {
    name: 'craving-note',
    steps: OPEN_CRAVING_FORM,
    focusedField: 'Note (optional)',
    text: 'Waiting for the bus after work',
  },
  {
    name: 'win',
    steps: [pressTab('Log'), pressButton('Log a win')],
    focusedField: 'Your win',
    text: 'Ran for the train without coughing',
  },
  {
    name: 'slip-amount-error',
    steps: [pressTab('Log'), pressButton('Log a slip')],
    focusedField: /^Number of /,
    text: '',
    submitLabel: 'Save slip',
  },
  {
    name: 'trigger-error',
    steps: [...OPEN_CRAVING_FORM, pressButton('More triggers'), pressButton('Add your own')],
    focusedField: 'Trigger name',
    text: 'Long phone calls with the insurance company at lunch',
    submitLabel: /^(Add|Save)/,
  },
  {
    name: 'plan-action',
    fixture: 'insights-forecast',
    steps: [pressTab('Insights'), pressButton(/^Make an if-then plan/), pressRadio('Write my own')],
    focusedField: 'Then I will…',
    text: 'Walk once around the block',
  },
  {
    name: 'reflection',
    fixture: 'missions-day-15',
    steps: [pressTab('Journey'), pressButton(/Reflection$/)],
    focusedField: 'Your reflection (optional)',
    text: 'Mornings are easier than I expected.',
  },
  {
    name: 'reason-error',
    steps: [pressButton(/^Your reasons/), pressButton('Write your own')],
    focusedField: 'Why you’re quitting',
    text: 'I want my mornings back',
    submitLabel: 'Save',
  },
  {
    name: 'goal-name',
    fixture: 'day-0',
    steps: OPEN_GOAL_SHEET,
    focusedField: 'What are you saving for?',
    text: 'A new bike',
  },
  {
    name: 'goal-price-error',
    fixture: 'day-0',
    steps: [...OPEN_GOAL_SHEET, enterText('What are you saving for?', 'A new bike')],
    focusedField: 'Price',
    text: '1,250',
    submitLabel: 'Save goal',
  },
  {
    name: 'dose-total',
    fixture: 'taper-halfway',
    steps: [pressButton(/^Pouches today/)],
    focusedField: 'Pouches in total',
    text: '4',
  },
  {
    name: 'taper-step-error',
    fixture: 'taper-halfway',
    steps: [pressButton(/^Your taper/), pressButton('Edit plan'), pressRadio('Step size')],
    focusedField: 'Each step lowers the limit by',
    text: '4',
    submitLabel: 'Save plan',
  },
  {
    name: 'settings-amount',
    steps: [pressButton('Settings'), pressButton(/^Product/)],
    focusedField: / a (day|week)$/,
    text: '3',
  },
  {
    name: 'settings-price-error',
    steps: [pressButton('Settings'), pressButton(/^Price/)],
    focusedField: /^Price per /,
    text: '',
    submitLabel: 'Continue',
  },
  ...[
    { name: 'signal', text: 'Walked past the store twice today and kept walking.' },
    { name: 'signal-error', text: '', submitLabel: 'Send signal' },
    { name: 'signal-crisis', text: 'Day 12 and I feel suicidal.' },
  ].map(scenario => ({
    ...scenario,
    steps: ['Beacon', 'Send a signal', 'Agree and continue'].map(pressButton),
    focusedField: 'Your signal',
  })),
].map(createScenario);
