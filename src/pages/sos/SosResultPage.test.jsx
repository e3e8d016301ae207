import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { completeSosSteps, pressProtocolTile } from '../../../test/flows/sosActions';
import { queryButton } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

async function openResultPage(profile) {
  const app = await renderApp({ records: { profile } });
  await pressButton(profile === null ? /Open SOS$/ : 'SOS');
  await pressProtocolTile('Withdrawal wave');
  await completeSosSteps(app);
  await pressButton('It passed');
}

test('links to the games', async () => {
  await openResultPage(buildProfile());

  await pressButton('Play a game');

  expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
});

test('does not link to the games before onboarding', async () => {
  await openResultPage(null);

  expect(queryButton('Play a game')).not.toBeOnTheScreen();
});
