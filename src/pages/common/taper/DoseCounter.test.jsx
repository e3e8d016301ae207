import { screen } from '@testing-library/react-native';

import { DEVICE_USAGE, LIQUID_USAGE } from '../../../../test/factories/taper';
import { renderAppWithTaper } from '../../../../test/flows/openTaper';
import { completeSosSteps, startSosMission } from '../../../../test/flows/sosActions';
import { queryButton } from '../../../../test/support/queries';
import { enterText, pressButton, pressTab } from '../../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../shared/utils/calendar';

const getTotalButton = () => screen.getByRole('button', { name: / today: / });

test.each([
  ['Add 1 pouch', undefined, 'Pouches today: 2, limit 10'],
  ['Remove 1 pouch', undefined, 'Pouches today: 0, limit 10'],
  ['Add 10 puffs', DEVICE_USAGE, 'Puffs today: 11, limit 172'],
  ['Add 0.1 ml', LIQUID_USAGE, 'Milliliters today: 1.1, limit 2'],
])('"%s" changes the total', async (buttonName, usage, expected) => {
  await renderAppWithTaper({ taper: { usage, doses: [1] } });

  await pressButton(buttonName);

  expect(getTotalButton()).toHaveAccessibleName(expected);
});

test('counts single puffs once the limit is low', async () => {
  await renderAppWithTaper({ taper: { usage: DEVICE_USAGE, elapsedDays: 19 } });

  expect(screen.getByRole('button', { name: 'Add 1 puff' })).toBeOnTheScreen();
});

test('shows the time since the last dose', async () => {
  const app = await renderAppWithTaper();
  await pressButton('Add 1 pouch');

  await app.suspendApp(160 * MS_PER_MINUTE);

  expect(screen.getByText('Last one 2 h 40 min ago')).toBeOnTheScreen();
});

test.each([
  [1, 'Not logged yet · Last one 1 d ago'],
  [2, 'Not logged yet. Tap + as you go.'],
])('with dayCount %i since the last logged dose, the hint is "%s"', async (dayCount, expected) => {
  const app = await renderAppWithTaper();
  await pressButton('Add 1 pouch');

  await app.suspendApp(dayCount * MS_PER_DAY);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [4, 'Within today’s limit'],
  [10, 'At today’s limit'],
  [13, 'Above today’s limit'],
])('with a typed total of %i of 10, the hint is "%s"', async (total, expected) => {
  await renderAppWithTaper({ taper: { doses: [total] } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('asks for earlier doses on the first date of a plan', async () => {
  await renderAppWithTaper();

  expect(screen.getByText('Include any you’ve already had today.')).toBeOnTheScreen();
});

test('starts the next date unlogged with its own limit', async () => {
  const app = await renderAppWithTaper({ taper: { elapsedDays: 1, doses: [null, 8] } });

  await app.suspendApp(MS_PER_DAY);

  expect(getTotalButton()).toHaveAccessibleName('Pouches today: not logged, limit 9');
});

describe('typed total', () => {
  async function enterTotal(text) {
    const app = await renderAppWithTaper({ taper: { usage: LIQUID_USAGE } });
    await pressButton(/^Milliliters today/);
    await enterText('Milliliters in total', text);
    return app;
  }

  test('accepts a decimal comma', async () => {
    await enterTotal('1,5');

    await pressButton('Save');

    expect(getTotalButton()).toHaveAccessibleName('Milliliters today: 1.5, limit 2');
  });

  test('explains a negative number', async () => {
    await enterTotal('-1');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This can’t be negative.');
  });

  test('keeps the input after a failed save', async () => {
    const app = await enterTotal('1,5');
    app.services.storage.failCalls(['setMany']);

    await pressButton('Save');

    expect(screen.getByLabelText('Milliliters in total')).toHaveDisplayValue('1,5');
  });

  test.each([
    ['I used none', 'Pouches today: 0, limit 10'],
    ['Delete total', 'Pouches today: not logged, limit 10'],
  ])('"%s" replaces the total', async (buttonName, expected) => {
    await renderAppWithTaper({ taper: { doses: [1] } });
    await pressButton(/^Pouches today/);

    await pressButton(buttonName);

    expect(getTotalButton()).toHaveAccessibleName(expected);
  });

  test('a deletion can be undone', async () => {
    await renderAppWithTaper({ taper: { doses: [4] } });
    await pressButton(/^Pouches today/);
    await pressButton('Delete total');

    await pressButton('Undo');

    expect(getTotalButton()).toHaveAccessibleName('Pouches today: 4, limit 10');
  });
});

describe('"Add yesterday’s total"', () => {
  test('saves the total for the previous date', async () => {
    const app = await renderAppWithTaper({ taper: { elapsedDays: 1 } });
    await pressButton('Add yesterday’s total');
    await enterText('Pouches in total', '7');

    await pressButton('Save');

    expect((await app.readRecords()).taperDays).toMatchObject([{ date: '2027-01-07', actual: 7 }]);
  });

  test.each([
    ['on the first date', {}],
    ['after a logged 0', { elapsedDays: 1, doses: [0] }],
  ])('is absent %s', async (_, options) => {
    await renderAppWithTaper({ taper: options });

    expect(queryButton('Add yesterday’s total')).not.toBeOnTheScreen();
  });
});

test('shows a tip once the dose exceeds the limit', async () => {
  await renderAppWithTaper({ taper: { doses: [10] } });

  await pressButton('Add 1 pouch');

  expect(screen.getByText('Above plan today. Your taper continues.')).toBeOnTheScreen();
});

test('logs a dose from the Log tab', async () => {
  const app = await renderAppWithTaper();
  await pressTab('Log');
  await pressButton('Log a dose');

  await pressButton('Add 1 pouch');

  expect((await app.readRecords()).taperDays).toMatchObject([{ date: '2027-01-08', actual: 1 }]);
});

test('shows the increased dose after "I used" in SOS', async () => {
  const app = await renderAppWithTaper({ taper: { doses: [3] } });
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(getTotalButton()).toHaveAccessibleName('Pouches today: 4, limit 10');
});

test('shows a tip when a dose from the Log tab exceeds the limit', async () => {
  await renderAppWithTaper({ taper: { doses: [10] } });
  await pressTab('Log');
  await pressButton('Log a dose');

  await pressButton('Add 1 pouch');

  expect(screen.getByText(/^Above plan today/)).toBeOnTheScreen();
});
