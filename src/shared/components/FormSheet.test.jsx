import { buildProfile } from '../../../test/factories/profiles';
import { renderApp } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import {
  enterText,
  pressButton,
  pressButtonWithoutWaiting,
} from '../../../test/support/userActions';

test('submits once when Save is pressed again during a slow write', async () => {
  const app = await renderApp({ records: { profile: buildProfile() } });
  await pressButton(/^Set a savings goal/);
  await pressButton('Set a goal');
  await enterText('What are you saving for?', 'A bike');
  await enterText('Price', '300');
  app.services.storage.setWriteLatency(1000);

  await pressButtonWithoutWaiting('Save goal');
  await pressButtonWithoutWaiting('Save goal');
  await advanceTimers(3000);

  expect((await app.readRecords()).savingsGoals).toHaveLength(1);
});
