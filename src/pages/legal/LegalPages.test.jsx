import { screen } from '@testing-library/react-native';

import { openPaywall } from '../../../test/flows/openPaywall';
import { pressLink } from '../../../test/support/userActions';

test.each([
  ['Terms of use', 'Canceling and refunds'],
  ['Privacy policy', 'If you use Beacon'],
])('“%s” has the section “%s”', async (linkName, expectedHeading) => {
  await openPaywall();

  await pressLink(linkName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('opens an email to the support address', async () => {
  const { services } = await openPaywall({ supportEmail: 'support@example.com' });
  await pressLink('Privacy policy');

  await pressLink(/^Contact support/);

  expect(services.linking.openedUrls).toEqual(['mailto:support@example.com']);
});

test('shows no contact without a support address', async () => {
  await openPaywall({ supportEmail: null });

  await pressLink('Privacy policy');

  expect(screen.queryByText('Contact support')).not.toBeOnTheScreen();
});
