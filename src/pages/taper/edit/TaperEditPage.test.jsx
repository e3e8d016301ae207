import { screen } from '@testing-library/react-native';

import {
  openTaperPage,
  openUsedResultOverForm,
  renderAppWithTaper,
} from '../../../../test/flows/openTaper';
import { enterText, pickDate, pressButton, pressRadio } from '../../../../test/support/userActions';

async function openEditPage() {
  const app = await openTaperPage({ taper: { elapsedDays: 6 } });
  await pressButton('Edit plan');
  return app;
}

async function enterStepSize(text) {
  const app = await openEditPage();
  await pressRadio('Step size');
  await enterText('Each step lowers the limit by', text);
  return app;
}

async function readEndDate(app) {
  return (await app.readRecords()).taperPlans[0].endDate;
}

test('previews the end date of a new step size', async () => {
  await enterStepSize('2');

  expect(screen.getByLabelText('Day 0: from Jan 22 to Jan 16')).toBeOnTheScreen();
});

test('previews a new step size with its unit', async () => {
  await enterStepSize('2');

  expect(screen.getByLabelText('Step size: from 1 pouch to 2 pouches')).toBeOnTheScreen();
});

test('explains that an edit restarts the current step', async () => {
  await enterStepSize('2');

  expect(
    screen.getByText('Your current step starts again today: 7 pouches a day until Jan 10.'),
  ).toBeOnTheScreen();
});

test('saves a new end date', async () => {
  const app = await openEditPage();
  await pickDate('Taper end date', '2027-02-01');

  await pressButton('Save plan');

  expect(await readEndDate(app)).toBe('2027-02-01');
});

test('names the allowed range of an invalid step size', async () => {
  await enterStepSize('5');

  await pressButton('Save plan');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter 0.1 to 2.3, which keeps Day 0 between 7 and 180 days ahead.',
  );
});

test('keeps the input for a retry after a failed save', async () => {
  const app = await enterStepSize('2');
  app.services.storage.failCalls(['setMany']);
  await pressButton('Save plan');
  app.services.storage.clearFailures();

  await pressButton('Save plan');

  expect(await readEndDate(app)).toBe('2027-01-16');
});

test('asks before discarding a typed step size', async () => {
  await enterStepSize('2');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});

test('"Start Day 0 now" opens the Day 0 page, also with unsaved input', async () => {
  await enterStepSize('2');
  await pressButton('Start Day 0 now');

  await pressButton('End taper and start');

  expect(screen.getByRole('heading', { name: 'Landfall' })).toBeOnTheScreen();
});

describe('accepting the offer after three days over the limit', () => {
  async function acceptHoldOffer() {
    const app = await renderAppWithTaper({ taper: { elapsedDays: 2, doses: [11, 11, 11] } });
    await pressButton('Hold this step');
    await pressButton('Save plan');
    return app;
  }

  test('moves the end date back by one step', async () => {
    const app = await acceptHoldOffer();

    expect(await readEndDate(app)).toBe('2027-01-28');
  });

  test('removes the offer', async () => {
    await acceptHoldOffer();

    expect(screen.queryByText('Hold this step')).not.toBeOnTheScreen();
  });
});

test('closes after an early Day 0 even if a half-filled form blocks the return to the Home page', async () => {
  await openUsedResultOverForm();
  await pressButton('Hold this step');

  await pressButton('Start Day 0 now');
  await pressButton('End taper and start');

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
