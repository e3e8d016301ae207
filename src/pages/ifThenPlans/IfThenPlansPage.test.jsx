import { screen } from '@testing-library/react-native';

import { buildDailyCravings, buildIfThenPlan } from '../../../test/factories/insights';
import { buildCraving, buildSlip } from '../../../test/factories/logEntries';
import { openInsights } from '../../../test/flows/openInsights';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '../../../test/support/userActions';

const PLAN = buildIfThenPlan({ triggerId: 'stress' });

async function openPlans(records) {
  const app = await openInsights({ records });
  await pressButton('If-then plans');
  return { ...app, readPlans: async () => (await app.readRecords()).ifThenPlans };
}

async function startCoffeePlan(action) {
  const app = await openPlans();
  await pressButton('Make a plan');
  await pressRadio('Coffee');
  await pressRadio('Write my own');
  await enterText('Then I will…', action);
  return app;
}

async function openExistingPlan() {
  const app = await openPlans({ ifThenPlans: [PLAN] });
  await pressButton(/^If I feel stressed/);
  return app;
}

describe('a new plan', () => {
  test('is saved with its trimmed text', async () => {
    const app = await startCoffeePlan('  Switch to tea ');

    await pressButton('Save plan');

    expect(await app.readPlans()).toMatchObject([{ triggerId: 'coffee', action: 'Switch to tea' }]);
  });

  test.each([
    { text: 'I will order a soda', expected: 'Order a soda' },
    { text: 'then I’ll… call Sam', expected: 'Call Sam' },
    { text: 'Then, I will: stretch', expected: 'Stretch' },
    { text: 'I willingly leave', expected: 'I willingly leave' },
    { text: 'Say I will pass', expected: 'Say I will pass' },
  ])('saves "$text" as "$expected"', async ({ text, expected }) => {
    const app = await startCoffeePlan(text);

    await pressButton('Save plan');

    expect(await app.readPlans()).toMatchObject([{ action: expected }]);
  });

  test('states the condition of the selected trigger', async () => {
    await startCoffeePlan('');

    await pressRadio('Stress');

    expect(screen.getByRole('heading', { name: 'If I feel stressed,' })).toBeOnTheScreen();
  });

  test('takes a suggestion for its trigger and nicotine type', async () => {
    const app = await startCoffeePlan('');

    await pressRadio('Have it indoors, where I can’t smoke');
    await pressButton('Save plan');

    expect(await app.readPlans()).toMatchObject([
      { action: 'Have it indoors, where I can’t smoke' },
    ]);
  });

  test('keeps its suggestion selected when the trigger changes', async () => {
    await startCoffeePlan('');
    await pressRadio('Drink it in a different spot');

    await pressRadio('Stress');

    expect(screen.getByRole('radio', { name: 'Drink it in a different spot' })).toBeChecked();
  });

  test('restores typed text that a suggestion replaced', async () => {
    await startCoffeePlan('Switch to tea');
    await pressRadio('Drink it in a different spot');

    await pressRadio('Write my own');

    expect(screen.getByLabelText('Then I will…')).toHaveDisplayValue('Switch to tea');
  });

  test('reports each empty field', async () => {
    await openPlans();
    await pressButton('Make a plan');

    await pressButton('Save plan');

    expect(screen.getByText('Choose the trigger this plan is for.')).toBeOnTheScreen();
    expect(screen.getByText('Choose what you’ll do, or write your own.')).toBeOnTheScreen();
  });

  test('keeps its text when the write fails', async () => {
    const app = await startCoffeePlan('Switch to tea');
    app.services.storage.failCalls(['setMany']);

    await pressButton('Save plan');

    expect(screen.getByLabelText('Then I will…')).toHaveDisplayValue('Switch to tea');
  });

  test('asks before its text is discarded', async () => {
    await startCoffeePlan('Switch to tea');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('starts from a used trigger in the empty state', async () => {
    await openPlans({ logEntries: [buildCraving({ triggerIds: ['pain'] })] });

    await pressButton('If I’m in pain…');

    expect(screen.getByRole('radio', { name: 'Pain' })).toBeChecked();
  });

  test('starts from a trigger row in Insights', async () => {
    await openInsights({ records: { logEntries: [buildCraving({ triggerIds: ['pain'] })] } });

    await pressButton(/^Pain, 1 time/);

    expect(screen.getByRole('radio', { name: 'Pain' })).toBeChecked();
  });

  test('starts from the trigger selected in Slip Review', async () => {
    await openInsights();
    await pressTab('Log');
    await pressButton('Log a slip');
    await pressButton('Save slip');
    await pressCheckbox('Alcohol');

    await pressButton(/^Make an if-then plan/);

    expect(screen.getByRole('radio', { name: 'Alcohol' })).toBeChecked();
  });
});

describe('an existing plan', () => {
  test('reports its result', async () => {
    const triggerIds = ['stress'];
    const logEntries = [
      ...buildDailyCravings(4, '09:00', { triggerIds }),
      buildSlip({ triggerIds }),
    ];

    await openPlans({ ifThenPlans: [PLAN], logEntries });

    expect(screen.getByText('4 of 5 passed since this plan')).toBeOnTheScreen();
  });

  test('keeps its ID when it is edited', async () => {
    const app = await openExistingPlan();

    await pressRadio('Coffee');
    await pressRadio('Write my own');
    await enterText('Then I will…', 'Stretch');
    await pressButton('Save plan');

    expect(await app.readPlans()).toMatchObject([
      { id: PLAN.id, triggerId: 'coffee', action: 'Stretch' },
    ]);
  });

  test('is deleted', async () => {
    const app = await openExistingPlan();

    await pressButton('Delete plan');

    expect(await app.readPlans()).toEqual([]);
  });

  test('is restored when its deletion is undone', async () => {
    const app = await openExistingPlan();
    await pressButton('Delete plan');

    await pressButton('Undo');

    expect(await app.readPlans()).toEqual([PLAN]);
  });
});
