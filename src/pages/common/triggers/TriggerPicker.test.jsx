import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildCraving } from '../../../../test/factories/logEntries';
import { openLog, openNewEntry } from '../../../../test/flows/openLog';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressTab,
} from '../../../../test/support/userActions';

const queryChip = name => screen.queryByRole('checkbox', { name });

async function enterCustomLabel(label) {
  const app = await openNewEntry('craving');
  await pressButton('More triggers');
  await pressButton('Add your own');
  await enterText('Trigger name', label);
  return app;
}

test('offers 5 triggers while collapsed', async () => {
  await openNewEntry('craving');

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});

test('offers the most used trigger first', async () => {
  await openNewEntry('craving', {
    records: { logEntries: [buildCraving({ triggerIds: ['driving'] })] },
  });

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Driving');
});

test('offers the triggers of the nicotine type after "More"', async () => {
  await openNewEntry('craving');

  await pressButton('More triggers');

  expect(queryChip('Friends who smoke')).toBeOnTheScreen();
});

test('dismisses the keyboard before it opens the sheet', async () => {
  await openNewEntry('craving');
  await pressButton('More triggers');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Add your own');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('selects several triggers', async () => {
  await openNewEntry('craving');

  await pressCheckbox('Coffee');
  await pressCheckbox('Stress');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('keeps the chip of an archived trigger after it is deselected', async () => {
  await openLog({
    records: {
      customTriggers: [{ id: 'calls', label: 'Calls', isArchived: true }],
      logEntries: [buildCraving({ triggerIds: ['calls'] })],
    },
  });
  await pressButton(/^Moderate craving/);

  await pressCheckbox('Calls');

  expect(queryChip('Calls')).not.toBeChecked();
});

describe('a custom trigger', () => {
  test('is selected when added', async () => {
    await enterCustomLabel('Phone calls');

    await pressButton('Add trigger');

    expect(queryChip('Phone calls')).toBeChecked();
  });

  test('is added by the return key', async () => {
    await enterCustomLabel('Phone calls');

    await fireEvent(screen.getByLabelText('Trigger name'), 'submitEditing');

    expect(queryChip('Phone calls')).toBeChecked();
  });

  test('is offered after a restart', async () => {
    const app = await enterCustomLabel('Phone calls');
    await pressButton('Add trigger');

    await app.restartApp();
    await pressTab('Log');
    await pressButton('Log a slip');
    await pressButton('More triggers');

    expect(queryChip('Phone calls')).toBeOnTheScreen();
  });

  test('resolves to an existing trigger that differs only in case and spacing', async () => {
    await enterCustomLabel(' work   PRESSURE ');

    await pressButton('Add trigger');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Work pressure');
  });

  test.each([
    { label: '  ', expectedMessage: 'Name the trigger.' },
    { label: 'a'.repeat(31), expectedMessage: 'Keep it to 30 characters. This is 1 over.' },
  ])('is rejected with "$expectedMessage"', async ({ label, expectedMessage }) => {
    await enterCustomLabel(label);

    await pressButton('Add trigger');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps its label when the write fails', async () => {
    const app = await enterCustomLabel('Phone calls');
    app.services.storage.failCalls(['setMany']);

    await pressButton('Add trigger');

    expect(screen.getByLabelText('Trigger name')).toHaveDisplayValue('Phone calls');
  });

  test('is not discarded without a question', async () => {
    await enterCustomLabel('Phone calls');

    await pressButton('Dismiss');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });
});
