import { screen } from '@testing-library/react-native';

import { openSettingsRow } from '../../../../test/flows/openSettings';
import { enterText, pressButton } from '../../../../test/support/userActions';

const CALLS = { id: 'calls', label: 'Calls', isArchived: false };

function openTriggers(customTriggers) {
  return openSettingsRow('Custom triggers', { records: { customTriggers } });
}

async function saveLabel(buttonName, label) {
  await pressButton(buttonName);
  await enterText('Trigger name', label);
  await pressButton('Save');
}

test('adds a trigger', async () => {
  await openTriggers([]);

  await saveLabel('Add a trigger', ' Night  shift ');

  expect(screen.getByRole('button', { name: 'Night shift' })).toBeOnTheScreen();
});

test('keeps the ID of a renamed trigger', async () => {
  const app = await openTriggers([CALLS]);

  await saveLabel('Calls', 'Video calls');

  expect((await app.readRecords()).customTriggers).toEqual([{ ...CALLS, label: 'Video calls' }]);
});

test.each(['Add a trigger', 'Calls'])('rejects a duplicate label after "%s"', async buttonName => {
  await openTriggers([CALLS]);

  await saveLabel(buttonName, 'COFFEE');

  expect(screen.getByText('“Coffee” is already one of your triggers.')).toBeOnTheScreen();
});

test('archives a removed trigger', async () => {
  const app = await openTriggers([CALLS]);

  await pressButton('Calls');
  await pressButton('Delete trigger');

  expect((await app.readRecords()).customTriggers).toEqual([{ ...CALLS, isArchived: true }]);
});

test('undoes a removal', async () => {
  await openTriggers([CALLS]);
  await pressButton('Calls');
  await pressButton('Delete trigger');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Calls' })).toBeOnTheScreen();
});

test('restores an archived trigger when its label is added again', async () => {
  const app = await openTriggers([{ ...CALLS, isArchived: true }]);

  await saveLabel('Add a trigger', 'Calls');

  expect((await app.readRecords()).customTriggers).toEqual([CALLS]);
});
