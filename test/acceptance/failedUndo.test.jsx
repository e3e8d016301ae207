import { buildWin } from '../factories/logEntries';
import { NOW } from '../factories/time';
import { openLog } from '../flows/openLog';
import { queryButton } from '../support/queries';
import { advanceTimers } from '../support/timers';
import { pressButton, pressTab } from '../support/userActions';

const CONFIRMATION_DURATION_MS = 4000;

test('an Undo that failed is not offered again after all data is deleted', async () => {
  const logEntries = [buildWin({ at: NOW, note: 'Took a walk' })];
  const { services } = await openLog({ records: { logEntries } });
  await pressButton(/Took a walk/);
  await pressButton(/^Delete/);
  services.storage.failCalls(['setMany']);
  await pressButton('Undo');
  services.storage.clearFailures();

  await pressTab('Bridge');
  await pressButton('Settings');
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
  await advanceTimers(CONFIRMATION_DURATION_MS);

  expect(queryButton('Undo')).not.toBeOnTheScreen();
});
