import { screen } from '@testing-library/react-native';

import { openBeacon } from '../../../test/flows/openBeacon';
import { pressButton, pressLink } from '../../../test/support/userActions';

test('the rules precede the first post', async () => {
  await openBeacon();

  await pressButton('Send a signal');

  expect(screen.getByRole('heading', { name: 'Community rules' })).toBeOnTheScreen();
});

test('accepting the rules opens the composer', async () => {
  await openBeacon();
  await pressButton('Send a signal');

  await pressButton('Agree and continue');

  expect(screen.getByLabelText('Your signal')).toBeOnTheScreen();
});

test('accepted rules are skipped after a restart', async () => {
  const { restartApp } = await openBeacon();
  await pressButton('Send a signal');
  await pressButton('Agree and continue');
  await restartApp();
  await pressButton('Beacon');

  await pressButton('Send a signal');

  expect(screen.getByLabelText('Your signal')).toBeOnTheScreen();
});

test('the rules stay open if the acceptance cannot be saved', async () => {
  const { services } = await openBeacon();
  await pressButton('Send a signal');
  services.storage.failCalls(['setMany']);

  await pressButton('Agree and continue');

  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
});

test('the support contact opens a mailto URL', async () => {
  const { services } = await openBeacon({ supportEmail: 'support@example.com' });
  await pressButton('Community rules');

  await pressLink(/^Contact support/);

  expect(services.linking.openedUrls).toEqual(['mailto:support@example.com']);
});

test('a build without a support contact omits its row', async () => {
  await openBeacon({ supportEmail: null });

  await pressButton('Community rules');

  expect(screen.queryByText('Contact support')).not.toBeOnTheScreen();
});
