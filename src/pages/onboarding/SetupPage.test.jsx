import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import {
  completeOnboarding,
  openSetupStep,
  pressContinue,
} from '../../../test/flows/completeOnboarding';
import { advanceTimers, renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  pickDate,
  pickOption,
  pickTime,
  pressButton,
  pressRadio,
} from '../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_HOUR } from '../../shared/utils/calendar';
import { STEP_TRANSITION_MS } from './useStepPager';

const SWEDISH_LOCALE = {
  languageTag: 'sv-SE',
  countryCode: 'SE',
  currency: 'SEK',
  uses24HourClock: true,
};

async function renderStep(stepName, answers) {
  const app = await renderApp();
  await openSetupStep(stepName, answers);
  return app;
}

async function goBack(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressButton('Back');
  }
  await advanceTimers(STEP_TRANSITION_MS);
}

/** Accepts `stepCount` steps as they are, then the last one, and returns the stored profile. */
async function finishSetup(app, { stepCount = 0 } = {}) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressContinue();
  }
  await pressButton('Finish setup');
  return (await app.readRecords()).profile;
}

describe('navigation', () => {
  test('asks for a nicotine type before continuing', async () => {
    await renderStep('type');

    await pressContinue();

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the one you use most.');
  });

  test('advances one step on a double tap', async () => {
    await renderStep('price');
    await enterText('Price per pack', '10');

    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.getByText('Pre-flight · 4 of 5')).toBeVisible();
  });

  test('goes back to the previous step with its input', async () => {
    await renderStep('price', { amount: '17' });

    await goBack(1);

    expect(screen.getByLabelText('Cigarettes a day')).toHaveDisplayValue('17');
  });

  test('keeps the input during a visit to SOS', async () => {
    await renderStep('amount');
    await enterText('Cigarettes a day', '17');

    await pressButton('SOS');
    await pressButton('Close');

    expect(screen.getByLabelText('Cigarettes a day')).toHaveDisplayValue('17');
  });

  test('asks before leaving the first step with later steps filled', async () => {
    await renderStep('price');

    await goBack(3);

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('returns to the welcome page after discarding', async () => {
    await renderStep('amount');
    await goBack(2);

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  test('returns to the welcome page from an untouched first step', async () => {
    await renderStep('type');

    await goBack(1);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });
});

describe('amount and price', () => {
  test('fills the amount from a preset', async () => {
    await renderStep('amount');

    await pressRadio('20');

    expect(screen.getByLabelText('Cigarettes a day')).toHaveDisplayValue('20');
  });

  test('shows no error for an incomplete amount while typing', async () => {
    await renderStep('amount');

    await enterText('Cigarettes a day', '0.');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('shows the error of an invalid amount on Continue', async () => {
    await renderStep('amount');
    await enterText('Cigarettes a day', '-3');

    await pressContinue();

    expect(screen.getByRole('alert')).toHaveTextContent('This can’t be negative.');
  });

  test('writes the minimum amount with the decimal separator of the locale', async () => {
    await renderApp({ locale: SWEDISH_LOCALE });
    await openSetupStep('amount');
    await enterText('Cigarettes a day', '0');

    await pressContinue();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at least 0,1.');
  });

  test('scrolls to the label of a focused field that becomes invalid', async () => {
    await renderStep('price');
    await fireEvent(screen.getByLabelText('Price per pack'), 'focus');
    View.prototype.measureLayout.mockImplementationOnce((parent, onSuccess) => onSuccess(20, 208));

    await pressContinue();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 200 }));
  });

  test('keeps an edited puff conversion while its field is hidden', async () => {
    await renderStep('amount', { nicotineType: 'vape' });
    await enterText('Puffs per device', '5000');

    await pressRadio('Puffs');
    await pressRadio('Devices');

    expect(screen.getByLabelText('Puffs per device')).toHaveDisplayValue('5000');
  });

  test('updates the yearly cost while typing', async () => {
    await renderStep('price', { nicotineType: 'pouch', amount: '20' });

    await enterText('Price per can', '6');

    expect(screen.getByText('$2,190 a year')).toBeVisible();
  });

  test('preselects the currency of the locale', async () => {
    await renderApp({ locale: SWEDISH_LOCALE });

    await openSetupStep('price');

    expect(screen.getByRole('button', { name: 'Currency, Swedish krona (SEK)' })).toBeVisible();
  });

  test('clears the price error when another currency makes the price valid', async () => {
    await renderStep('price');
    await enterText('Price per pack', '580');
    await pressContinue();

    await pickOption('Currency', 'Japanese yen (JPY)');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('stores a weekly amount of liquid with its bottle price', async () => {
    const app = await renderStep('amount', { nicotineType: 'vape' });
    await pressRadio('Liquid');
    await enterText('Milliliters a week', '14');
    await enterText('Puffs per ml', '150');
    await pressContinue();
    await enterText('Price per bottle', '19,99');
    await enterText('Bottle size (ml)', '30');

    expect(await finishSetup(app, { stepCount: 2 })).toMatchObject({
      unit: 'ml',
      baselineDaily: 2,
      puffsPerUnit: 150,
      prices: [{ packagePrice: 19.99, packageSize: 30 }],
    });
  });
});

describe('changing the nicotine type', () => {
  test('stores nothing of the previous type', async () => {
    const app = await renderStep('schedule', { nicotineType: 'vape', method: 'taper' });
    await goBack(4);
    await pressRadio(/^Snus/);
    await pressContinue();
    await enterText('Portions a day', '8');
    await pressContinue();
    await enterText('Price per can', '5');

    expect(await finishSetup(app, { stepCount: 2 })).toMatchObject({
      nicotineType: 'snus',
      method: 'cold',
      unit: 'portion',
      baselineDaily: 8,
      puffsPerUnit: null,
      prices: [{ packagePrice: 5, packageSize: 24 }],
      quitAt: app.services.clock.getTimestamp(),
    });
  });

  test('keeps the answers when the change is reverted', async () => {
    const app = await renderStep('schedule', {
      nicotineType: 'pouch',
      amount: '9',
      method: 'taper',
    });
    await goBack(4);
    await pressRadio(/^Snus/);
    await pressRadio(/^Nicotine pouches/);

    expect(await finishSetup(app, { stepCount: 4 })).toMatchObject({
      baselineDaily: 9,
      method: 'taper',
    });
  });
});

describe('quit date', () => {
  test('uses the time of confirmation for "Right now"', async () => {
    const app = await renderStep('schedule');
    await app.suspendApp(MS_PER_HOUR);

    const { quitAt } = await finishSetup(app);

    expect(quitAt).toBe(app.services.clock.getTimestamp());
  });

  test('counts the days since a past date', async () => {
    await renderApp();

    await completeOnboarding({ pastQuitDate: '2026-12-27' });

    expect(screen.getByText('Day 12')).toBeOnTheScreen();
  });

  test('previews the countdown to a future date', async () => {
    await renderStep('schedule');

    await pressRadio('Pick a day');
    await pickDate('Quit date', '2027-01-13');

    expect(screen.getByText('Day −5')).toBeVisible();
  });

  test('rejects a future date that has arrived while the page was open', async () => {
    const app = await renderStep('schedule');
    await pressRadio('Pick a day');
    await app.suspendApp(MS_PER_DAY);

    await pressButton('Finish setup');

    expect(screen.getByRole('alert')).toHaveTextContent(/from tomorrow/);
  });

  test('rejects a past time that is later today as soon as it is picked', async () => {
    await renderStep('schedule');
    await pressRadio('Already quit');

    await pickTime('Time', '18:00');
    await pickDate('Quit date', '2027-01-08');

    expect(screen.getByRole('alert')).toHaveTextContent('That time hasn’t come yet.');
  });

  test('stores the start of the taper end date as quitAt', async () => {
    const app = await renderStep('schedule', { nicotineType: 'pouch', method: 'taper' });
    await pickDate('Taper end date', '2027-01-28');

    const { quitAt } = await finishSetup(app);

    expect(quitAt).toBe(Date.parse('2027-01-28T05:00:00Z'));
  });
});

test('keeps the input for a retry after a failed save', async () => {
  const app = await renderStep('schedule', { amount: '17' });
  app.services.storage.failWrites();
  await pressButton('Finish setup');
  app.services.storage.clearFailures();

  expect(await finishSetup(app)).toMatchObject({ baselineDaily: 17 });
});
