import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/records';
import { renderApp } from '../../../test/renderApp';
import { pressButton, setSwitch } from '../../../test/userActions';

async function openSettings() {
  const app = await renderApp({ records: { profile: buildProfile() } });
  await pressButton('Settings');
  return app;
}

test('keeps haptics disabled after a restart', async () => {
  const app = await openSettings();

  await setSwitch('Haptics', false);
  await app.restartApp();
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('shows an error when a write fails', async () => {
  const app = await openSettings();
  app.services.storage.failWrites();

  await setSwitch('Haptics', false);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test.each(['Your reasons', 'Talk to a person'])('opens the page "%s"', async title => {
  await openSettings();

  await pressButton(new RegExp(`^${title}`));

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});
