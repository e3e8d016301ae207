import { screen } from '@testing-library/react-native';

import { openNewEntry } from '../../../../test/flows/openLog';
import { enterText, pressButton } from '../../../../test/support/userActions';

async function closeFormWithText() {
  await openNewEntry('win');
  await enterText('Your win', 'Ran 5 km');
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
  const app = await openNewEntry('win');
  await enterText('Your win', 'Ran 5 km');
  app.services.storage.failCalls(['setMany']);
  await pressButton('Save win');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});
