import { screen } from '@testing-library/react-native';

import { openWinWithText } from '../../../../test/flows/openLog';
import { advanceTimers } from '../../../../test/support/timers';
import { pressButton, pressButtonWithoutWaiting } from '../../../../test/support/userActions';

test('shows an error when the write fails', async () => {
  const app = await openWinWithText();
  app.services.storage.failCalls(['setMany']);

  await pressButton('Save win');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test('keeps the input when the write fails', async () => {
  const app = await openWinWithText();
  app.services.storage.failCalls(['setMany']);

  await pressButton('Save win');

  expect(screen.getByLabelText('Your win')).toHaveDisplayValue('Ran 5 km');
});

test('stores one entry when a failed write is retried', async () => {
  const app = await openWinWithText();
  app.services.storage.failCalls(['setMany']);
  await pressButton('Save win');

  app.services.storage.clearFailures();
  await pressButton('Save win');

  expect(await app.readLogEntries()).toHaveLength(1);
});

test('stores one entry when Save is pressed again during a slow write', async () => {
  const app = await openWinWithText();
  app.services.storage.setWriteLatency(1000);

  await pressButtonWithoutWaiting('Save win');
  await pressButtonWithoutWaiting('Save win');
  await advanceTimers(3000);

  expect(await app.readLogEntries()).toHaveLength(1);
});
