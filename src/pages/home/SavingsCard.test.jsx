import { screen } from '@testing-library/react-native';

import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { MS_PER_MINUTE } from '../../shared/utils/calendar';

test('refreshes each minute', async () => {
  await renderAppOnDay(0, { profile: { baselineDaily: 30 } });

  await advanceTimers(MS_PER_MINUTE);

  expect(screen.getByText('$0.01')).toBeOnTheScreen();
});

test('keeps the minor unit where it fits in a narrow window', async () => {
  await renderAppOnDay(480, { window: SMALL_WINDOW });

  expect(screen.getByText('$2,400.00')).toBeOnTheScreen();
});

test('omits the minor unit where it does not fit', async () => {
  await renderAppOnDay(480.15, { profile: { currency: 'SEK' }, window: SMALL_WINDOW });

  expect(screen.getByText('SEK 2,400')).toBeOnTheScreen();
});

test('includes the font scale in the width of the amount', async () => {
  await renderAppOnDay(480.15, {
    profile: { currency: 'SEK' },
    window: { width: 390, height: 844, fontScale: 1.4 },
  });

  expect(screen.getByText('SEK 2,400')).toBeOnTheScreen();
});

test('uses the current price for the yearly figure', async () => {
  const prices = [
    { effectiveAt: 0, packagePrice: 10, packageSize: 20 },
    { effectiveAt: getTimestampDaysAgo(5), packagePrice: 12, packageSize: 20 },
  ];

  await renderAppOnDay(15, { profile: { prices } });

  expect(screen.getByText('$2,190 a year')).toBeOnTheScreen();
});

test('shows the savings of earlier attempts before quitAt', async () => {
  await renderAppOnDay(-5, { records: { quitAttempts: [buildQuitAttempt({ savings: 225 })] } });

  expect(screen.getByText('a year, on top of $225.00 saved')).toBeOnTheScreen();
});
