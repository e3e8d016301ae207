import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addBadgeUnlocks } from '../../../../test/factories/badges';
import { buildProfile } from '../../../../test/factories/profiles';
import { renderApp, renderAppOnDay } from '../../../../test/support/renderApp';
import { advanceTimers } from '../../../../test/support/timers';
import { pressButton } from '../../../../test/support/userActions';
import { MS_PER_DAY } from '../../../shared/utils/calendar';

function countBanners() {
  return screen.queryAllByLabelText(/^View new badge/, { includeHiddenElements: true }).length;
}

async function unlockBadgeDuringSos() {
  const app = await renderApp({ records: addBadgeUnlocks({ profile: buildProfile() }) });
  await pressButton(/^SOS/);
  await app.suspendApp(MS_PER_DAY);
  return app;
}

test('announces a new badge', async () => {
  await renderAppOnDay(0);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'New badge: Touchdown, You reached Day 0.',
    { queue: true },
  );
});

test('plays one haptic effect for a user who quit 200 days before installing', async () => {
  const { services } = await renderAppOnDay(200);

  expect(services.haptics.playedEffects).toEqual(['success']);
});

test('announces one summary to a user who quit 200 days before installing', async () => {
  await renderAppOnDay(200);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    '22 new badges: One-eighty, and 21 more',
    { queue: true },
  );
});

test.each([
  [5999, 1],
  [6000, 0],
])('after %i ms the banner count is %i', async (elapsedMs, expectedCount) => {
  await renderAppOnDay(200);

  await advanceTimers(elapsedMs);

  expect(countBanners()).toBe(expectedCount);
});

test('a dismissed banner does not return after a restart', async () => {
  const app = await renderAppOnDay(0);
  await pressButton('Hide badge banner');

  await app.restartApp();

  expect(countBanners()).toBe(0);
});

test('the banner closes even if the write fails', async () => {
  const { services } = await renderAppOnDay(0);
  services.storage.failCalls(['setMany']);

  await pressButton('Hide badge banner');

  expect(countBanners()).toBe(0);
});

test('pressing the banner opens the badge', async () => {
  await renderAppOnDay(0);

  await pressButton('View new badge');

  expect(screen.getByRole('heading', { name: 'Touchdown' })).toBeOnTheScreen();
});

test('pressing a summary opens the badge grid', async () => {
  await renderAppOnDay(200);

  await pressButton('View new badges');

  expect(screen.getByText('22 of 129 earned')).toBeOnTheScreen();
});

test('an unlock does not interrupt SOS', async () => {
  const { services } = await unlockBadgeDuringSos();

  expect(countBanners()).toBe(0);
  expect(services.haptics.playedEffects).not.toContain('success');
});

test('an unlock during SOS is celebrated on return to the tabs', async () => {
  await unlockBadgeDuringSos();

  await pressButton('Close');

  expect(countBanners()).toBe(1);
});
