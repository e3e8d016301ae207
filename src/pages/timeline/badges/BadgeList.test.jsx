import { screen } from '@testing-library/react-native';

import { addBadgeUnlocks, buildCompleteHistory } from '../../../../test/factories/badges';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { queryButton } from '../../../../test/support/queries';
import { renderApp } from '../../../../test/support/renderApp';
import {
  pressButton,
  pressButtonWithoutWaiting,
  pressRadio,
  pressTab,
} from '../../../../test/support/userActions';
import { MS_PER_DAY } from '../../../shared/utils/calendar';

async function openBadges(records) {
  const app = await renderApp({ records: addBadgeUnlocks(records) });
  await pressTab('Journey');
  await pressRadio('Badges');
  return app;
}

function openBadgesOnDay(daysOff) {
  return openBadges({ profile: buildProfile({ quitAt: getTimestampDaysAgo(daysOff) }) });
}

test('shows the earned count', async () => {
  await openBadgesOnDay(12);

  expect(screen.getByText('9 of 129 earned')).toBeOnTheScreen();
});

test('an earned badge opens with its requirement and date', async () => {
  await openBadgesOnDay(2);

  await pressButton('Around the clock, earned, Yesterday');

  expect(screen.getByText('Reach Day 1')).toBeOnTheScreen();
  expect(screen.getByText('Earned January 7, 2027')).toBeOnTheScreen();
});

test('shows the requirement and progress of the next badge', async () => {
  await openBadgesOnDay(12);

  expect(screen.getByRole('button', { name: /^Next badge/ })).toHaveTextContent(
    /Two weeks in.*Reach Day 14.*12 of 14 days/,
  );
});

test('an earned badge describes the achievement', async () => {
  await openBadgesOnDay(1);

  await pressButton(/^Around the clock, earned/);

  expect(screen.getByText(/every hour of the day/)).toBeOnTheScreen();
});

test('a locked badge does not describe the achievement', async () => {
  await openBadgesOnDay(0);

  await pressButton(/^Around the clock, not earned/);

  expect(screen.queryByText(/every hour of the day/)).not.toBeOnTheScreen();
});

test('an earned badge is shared as a short text', async () => {
  const { services } = await openBadgesOnDay(1);
  await pressButton(/^Around the clock, earned/);

  await pressButton('Share');

  expect(services.sharing.sharedMessages).toEqual([
    'An update on quitting nicotine: I reached Day 1. That’s the “Around the clock” badge in Landfall.',
  ]);
});

test('opens one share dialog for two presses', async () => {
  const { services } = await openBadgesOnDay(1);
  await pressButton(/^Around the clock, earned/);
  const share = jest.spyOn(services.sharing, 'share').mockReturnValue(new Promise(() => {}));

  await pressButtonWithoutWaiting('Share');
  await pressButtonWithoutWaiting('Share');

  expect(share).toHaveBeenCalledTimes(1);
});

test('shows an error if sharing fails', async () => {
  const { services } = await openBadgesOnDay(1);
  await pressButton(/^Around the clock, earned/);
  services.sharing.failCalls();

  await pressButton('Share');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share this badge. Try again.');
});

test('a locked badge cannot be shared', async () => {
  await openBadgesOnDay(0);

  await pressButton(/^Around the clock, not earned/);

  expect(queryButton('Share')).not.toBeOnTheScreen();
});

test('the next badge opens from its card', async () => {
  await openBadgesOnDay(12);

  await pressButton(/^Next badge/);

  expect(screen.getByRole('heading', { name: 'Two weeks in' })).toBeOnTheScreen();
});

test('the progress of a locked badge follows the clock', async () => {
  const app = await openBadgesOnDay(1);

  await app.suspendApp(MS_PER_DAY);

  expect(
    screen.getByRole('button', { name: 'The steep part, not earned, 2 of 3 days' }),
  ).toBeOnTheScreen();
});

test('does not render the rows far below the viewport', async () => {
  await openBadgesOnDay(12);

  expect(screen.queryByText('First signal')).not.toBeOnTheScreen();
});

test('names no next badge once all are earned', async () => {
  await openBadges(buildCompleteHistory({ nicotineType: 'vape', isPremium: true }));

  expect(screen.getByText('135 of 135 earned')).toBeOnTheScreen();
  expect(queryButton(/^Next badge/)).not.toBeOnTheScreen();
});
