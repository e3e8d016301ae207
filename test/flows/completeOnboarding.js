import { STEP_TRANSITION_MS } from '../../src/pages/onboarding/useStepPager';
import { renderApp } from '../support/renderApp';
import { advanceTimers } from '../support/timers';
import { enterText, pickDate, pressButton, pressRadio } from '../support/userActions';

// The default answers equal the defaults of buildProfile.
const ANSWERS_BY_NICOTINE_TYPE = {
  cigarette: { optionName: /^Cigarettes/, amount: '10', price: '10' },
  vape: { optionName: /^Vapes/, amount: '2', price: '12' },
  snus: { optionName: /^Snus/, amount: '12', price: '6' },
  pouch: { optionName: /^Nicotine pouches/, amount: '15', price: '6' },
};

const STEP_NAMES = ['type', 'amount', 'price', 'method', 'schedule'];

const STEP_ACTIONS = {
  type: ({ optionName }) => pressRadio(optionName),
  amount: ({ amount }) => enterText(/ a (day|week)$/, amount),
  price: ({ price }) => enterText(/^Price per /, price),
  method: ({ method }) => method === 'taper' && pressRadio(/^Taper/),
};

export async function pressContinue() {
  await pressButton('Continue');
  await advanceTimers(STEP_TRANSITION_MS);
}

/**
 * Goes from the welcome page to `stepName`, one of STEP_NAMES. The optional answers are
 * `nicotineType`, `method`, and `amount` and `price` as typed text.
 */
export async function advanceToSetupStep(
  stepName,
  { nicotineType = 'cigarette', ...answers } = {},
) {
  await pressButton('Get started');
  for (const name of STEP_NAMES.slice(0, STEP_NAMES.indexOf(stepName))) {
    await STEP_ACTIONS[name]({ ...ANSWERS_BY_NICOTINE_TYPE[nicotineType], ...answers });
    await pressContinue();
  }
}

/** Opens `stepName` with the `answers` of advanceToSetupStep. Takes the options of renderApp. */
export async function openSetupStep(stepName, { answers, ...options } = {}) {
  const app = await renderApp(options);
  await advanceToSetupStep(stepName, answers);
  return app;
}

/**
 * Completes setup from the welcome page with the answers of `advanceToSetupStep`. A cold-turkey
 * user quits now, or at the current time of day on `pastQuitDate`. `taperEndDate` and `stepDays`
 * replace the defaults of a taper.
 */
export async function completeOnboarding({
  pastQuitDate,
  taperEndDate,
  stepDays,
  ...answers
} = {}) {
  await advanceToSetupStep('schedule', answers);
  if (pastQuitDate !== undefined) {
    await pressRadio('Already quit');
    await pickDate('Quit date', pastQuitDate);
  }
  if (taperEndDate !== undefined) {
    await pickDate('Taper end date', taperEndDate);
  }
  if (stepDays !== undefined) {
    await pressRadio(String(stepDays));
  }
  await pressButton('Finish setup');
}

/** Accepts `stepCount` steps as they are, then the last one, and returns the stored profile. */
export async function finishSetup(app, { stepCount = 0 } = {}) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressContinue();
  }
  await pressButton('Finish setup');
  return (await app.readRecords()).profile;
}
