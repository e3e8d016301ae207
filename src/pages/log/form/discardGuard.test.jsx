import { screen } from '@testing-library/react-native';

import { openNewEntry, openWinWithText } from '../../../../test/flows/openLog';
import { pressButton } from '../../../../test/support/userActions';

async function closeFormWithText() {
  await openWinWithText();
  await pressButton('Close');
}

test('closes an untouched form without asking', async () => {
  await openNewEntry('slip');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Your flight log' })).toBeOnTheScreen();
});

test('asks before closing a form with typed text', async () => {
  await closeFormWithText();

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test('keeps the text after "Keep editing"', async () => {
  await closeFormWithText();

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your win')).toHaveDisplayValue('Ran 5 km');
});

test('returns to the empty list after "Discard"', async () => {
  await closeFormWithText();

  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Your flight log' })).toBeOnTheScreen();
});

test('still asks after a failed save', async () => {
  const app = await openWinWithText();
  app.services.storage.failCalls(['setMany']);
  await pressButton('Save win');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});
