import { screen } from '@testing-library/react-native';

import { createSubscribedBilling } from '../../../test/factories/premium';
import { openGames } from '../../../test/flows/openGames';
import { queryButton } from '../../../test/support/queries';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton, pressElement, pressRadio } from '../../../test/support/userActions';
import { listSolutionMoves } from '../../shared/domain/games/mindClearBoard';
import { createLevelBoard } from '../../shared/domain/games/mindClearLevels';

const queryPaywallButton = () => queryButton('Subscribe yearly');

async function pressLockedLevel() {
  await pressButton(/^Mind Clear, /);
  await pressRadio('16–30');
  await pressButton('Level 16, not cleared, needs Premium');
}

async function solveLastFreeLevel() {
  await pressButton(/^Mind Clear, /);
  await pressButton('Level 15, not cleared');
  const tiles = screen.getAllByLabelText(/^Row \d/);
  for (const tileIndex of listSolutionMoves(createLevelBoard(15))) {
    await pressElement(tiles[tileIndex]);
  }
  await advanceTimers(1000);
}

test('level 16 opens the paywall for a free user', async () => {
  await openGames();

  await pressLockedLevel();

  expect(queryPaywallButton()).toBeOnTheScreen();
});

test('level 16 opens after a purchase', async () => {
  await openGames();
  await pressLockedLevel();
  await pressButton('Subscribe yearly');
  await pressButton('Done');

  await pressButton('Level 16, not cleared');

  expect(screen.getByRole('heading', { name: 'Level 16' })).toBeOnTheScreen();
});

test('the next button after level 15 opens the paywall for a free user', async () => {
  await openGames();
  await solveLastFreeLevel();

  await pressButton('Next level with Premium');

  expect(queryPaywallButton()).toBeOnTheScreen();
});

test('an advanced course opens the paywall for a free user', async () => {
  await openGames();
  await pressButton(/^Tracing, /);

  await pressButton(/^Asteroid belt, .*needs Premium$/);

  expect(queryPaywallButton()).toBeOnTheScreen();
});

test('an advanced course opens for a subscriber', async () => {
  await openGames({ billing: createSubscribedBilling() });
  await pressButton(/^Tracing, /);

  await pressButton(/^Asteroid belt, /);

  expect(screen.getByLabelText('Time: 0:50')).toBeOnTheScreen();
});
