import { screen } from '@testing-library/react-native';

import { finishSetup, openSetupStep, pressContinue } from '../../../test/flows/completeOnboarding';
import { advanceTimers } from '../../../test/support/timers';
import { enterText, pressButton, pressRadio } from '../../../test/support/userActions';
import { STEP_TRANSITION_MS } from './useStepPager';

async function goBack(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressButton('Back');
  }
  await advanceTimers(STEP_TRANSITION_MS);
}

describe('navigation', () => {
  test('asks for a nicotine type before continuing', async () => {
    await openSetupStep('type');

    await pressContinue();

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the one you use most.');
  });

  test('advances one step on a double tap', async () => {
    await openSetupStep('price');
    await enterText('Price per pack', '10');

    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.getByText('Pre-flight · 4 of 5')).toBeOnTheScreen();
  });

  test('goes back to the previous step with its input', async () => {
    await openSetupStep('price', { answers: { amount: '17' } });

    await goBack(1);

    expect(screen.getByLabelText('Cigarettes a day')).toHaveDisplayValue('17');
  });

  test('keeps the input during a visit to SOS', async () => {
    await openSetupStep('amount');
    await enterText('Cigarettes a day', '17');

    await pressButton('SOS');
    await pressButton('Close');

    expect(screen.getByLabelText('Cigarettes a day')).toHaveDisplayValue('17');
  });

  test('asks before leaving the first step with later steps filled', async () => {
    await openSetupStep('price');

    await goBack(3);

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('returns to the welcome page after discarding', async () => {
    await openSetupStep('amount');
    await goBack(2);

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('returns to the welcome page from an untouched first step', async () => {
    await openSetupStep('type');

    await goBack(1);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});

describe('changing the nicotine type', () => {
  test('stores nothing of the previous type', async () => {
    const app = await openSetupStep('schedule', {
      answers: { nicotineType: 'vape', method: 'taper' },
    });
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
    const app = await openSetupStep('schedule', {
      answers: { nicotineType: 'pouch', amount: '9', method: 'taper' },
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

test('keeps the input for a retry after a failed save', async () => {
  const app = await openSetupStep('schedule', { answers: { amount: '17' } });
  app.services.storage.failCalls(['setMany']);
  await pressButton('Finish setup');
  app.services.storage.clearFailures();

  expect(await finishSetup(app)).toMatchObject({ baselineDaily: 17 });
});
