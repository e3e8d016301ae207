import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  finishSetup,
  openSetupStep,
} from '../../../../test/flows/completeOnboarding';
import { renderApp } from '../../../../test/support/renderApp';
import { pickDate, pickTime, pressButton, pressRadio } from '../../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../shared/utils/calendar';

test('uses the time of confirmation for "Right now"', async () => {
  const app = await openSetupStep('schedule');
  await app.suspendApp(MS_PER_HOUR);

  const { quitAt } = await finishSetup(app);

  expect(quitAt).toBe(app.services.clock.getTimestamp());
});

test('previews Day 0 for "Right now" after a day on the page', async () => {
  const app = await openSetupStep('schedule');

  await app.suspendApp(MS_PER_DAY);

  expect(screen.getByText('Day 0')).toBeOnTheScreen();
});

test('counts the days since a past date', async () => {
  await renderApp();

  await completeOnboarding({ pastQuitDate: '2026-12-27' });

  expect(screen.getByText('Day 12')).toBeOnTheScreen();
});

test('previews the countdown to a future date', async () => {
  await openSetupStep('schedule');

  await pressRadio('Pick a day');
  await pickDate('Quit date', '2027-01-13');

  expect(screen.getByText('Day −5')).toBeOnTheScreen();
});

test('rejects a future date that has arrived while the page was open', async () => {
  const app = await openSetupStep('schedule');
  await pressRadio('Pick a day');
  await app.suspendApp(MS_PER_DAY);

  await pressButton('Finish setup');

  expect(screen.getByRole('alert')).toHaveTextContent(/from tomorrow/);
});

test('rejects a past time that is later today as soon as it is picked', async () => {
  await openSetupStep('schedule');
  await pressRadio('Already quit');

  await pickTime('Time', '18:00');
  await pickDate('Quit date', '2027-01-08');

  expect(screen.getByRole('alert')).toHaveTextContent('That time hasn’t come yet.');
});

test('stores the start of the taper end date as quitAt', async () => {
  const app = await openSetupStep('schedule', {
    answers: { nicotineType: 'pouch', method: 'taper' },
  });
  await pickDate('Taper end date', '2027-01-28');

  const { quitAt } = await finishSetup(app);

  expect(quitAt).toBe(Date.parse('2027-01-28T05:00:00Z'));
});
