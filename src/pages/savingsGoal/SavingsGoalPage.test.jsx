import { screen } from '@testing-library/react-native';

import { buildSavingsGoal } from '../../../test/factories/savingsGoals';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppWithTaper } from '../../../test/flows/openTaper';
import { queryButton } from '../../../test/support/queries';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/userActions';

/** The user has saved 50, at 5 a day. */
async function openGoalPage({ savingsGoals = [], ...profileFields } = {}) {
  const app = await renderAppOnDay(10, { profile: profileFields, records: { savingsGoals } });
  await pressButton(/^(Set a savings goal|A new bike)/);
  return { ...app, readGoals: async () => (await app.readRecords()).savingsGoals };
}

async function submitGoal(buttonName, { name = 'Headphones', price }) {
  await pressButton(buttonName);
  await enterText('What are you saving for?', name);
  await enterText('Price', price);
  await pressButton('Save goal');
}

async function deleteGoal() {
  await pressButton('Edit goal');
  await pressButton('Delete goal');
}

test('saves a goal typed with spaces and a decimal comma', async () => {
  const app = await openGoalPage();

  await submitGoal('Set a goal', { name: ' Headphones ', price: '$99,50' });

  expect(await app.readGoals()).toMatchObject([
    { name: 'Headphones', price: 99.5, currency: 'USD' },
  ]);
});

test('shows the expected date', async () => {
  await openGoalPage({ savingsGoals: [buildSavingsGoal()] });

  expect(screen.getByText('February 7, 2027')).toBeOnTheScreen();
});

test.each([
  { price: 51, expected: 'Expected later today' },
  { price: 55, expected: 'Expected tomorrow' },
  { price: 200, expected: 'Expected in 30 days' },
  { price: 12500, expected: 'Expected in about 7 years' },
])('forecasts a price of $price as "$expected"', async ({ price, expected }) => {
  await openGoalPage({ savingsGoals: [buildSavingsGoal({ price })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('before quitAt', () => {
  test('says when saving starts', async () => {
    await openGoalPage({ savingsGoals: [buildSavingsGoal()], quitAt: getTimestampDaysAgo(-5) });

    expect(screen.getByText(/Saving starts on Day\s0/)).toBeOnTheScreen();
  });

  test('does not say so once a taper has saved money', async () => {
    await renderAppWithTaper({
      taper: { elapsedDays: 1, doses: [5] },
      records: { savingsGoals: [buildSavingsGoal()] },
    });

    await pressButton(/^A new bike/);

    expect(screen.getByText('Expected in 85 days')).toBeOnTheScreen();
  });
});

test.each([
  { price: 200, expected: '25% of $200' },
  { price: 99.5, expected: '50% of $99.50' },
])('shows a price of $price as "$expected"', async ({ price, expected }) => {
  await openGoalPage({ savingsGoals: [buildSavingsGoal({ price })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('opens the price editor when the product’s price is 0', async () => {
  const prices = [{ effectiveAt: 0, packagePrice: 0, packageSize: 20 }];
  await openGoalPage({ savingsGoals: [buildSavingsGoal()], prices });

  await pressButton('Set nicotine price');

  expect(screen.getByRole('heading', { name: 'Price' })).toBeOnTheScreen();
});

test('rejects a price of 0 at the field', async () => {
  await openGoalPage();

  await submitGoal('Set a goal', { price: '0' });

  expect(screen.getByRole('alert', { name: 'Enter at least 1.' })).toBeOnTheScreen();
});

test('keeps the input after a failed save', async () => {
  const app = await openGoalPage();
  app.services.storage.failCalls(['setMany']);

  await submitGoal('Set a goal', { price: '80' });

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('80');
});

test('carries the surplus of a reached goal over to the next', async () => {
  await openGoalPage({ savingsGoals: [buildSavingsGoal({ price: 30 })] });

  await submitGoal('Set the next goal', { price: '80' });

  expect(screen.getByLabelText('$20.00 saved')).toBeOnTheScreen();
});

test('does not offer a next goal before the active one is reached', async () => {
  await openGoalPage({ savingsGoals: [buildSavingsGoal()] });

  expect(queryButton('Set the next goal')).not.toBeOnTheScreen();
});

test('does not prefill a price in another currency', async () => {
  await openGoalPage({ savingsGoals: [buildSavingsGoal()], currency: 'SEK' });

  await pressButton('Edit goal');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

test('stores an edited goal in the current currency', async () => {
  const app = await openGoalPage({ savingsGoals: [buildSavingsGoal()], currency: 'SEK' });

  await submitGoal('Edit goal', { price: '2000' });

  expect(await app.readGoals()).toMatchObject([{ price: 2000, currency: 'SEK' }]);
});

test('deletes the goal', async () => {
  const app = await openGoalPage({ savingsGoals: [buildSavingsGoal()] });

  await deleteGoal();

  expect(await app.readGoals()).toEqual([]);
});

test('restores a deleted goal on undo', async () => {
  const goal = buildSavingsGoal();
  const app = await openGoalPage({ savingsGoals: [goal] });
  await deleteGoal();

  await pressButton('Undo');

  expect(await app.readGoals()).toEqual([goal]);
});
