import { screen } from '@testing-library/react-native';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/utils/calendar';

describe('day count', () => {
  test('shows clean days and the streak after a slip', async () => {
    await renderAppOnDay(12, {
      records: { logEntries: [buildSlip({ at: getTimestampDaysAgo(1.6) })] },
    });

    expect(screen.getByText('11 clean days · 1-day streak')).toBeOnTheScreen();
  });

  test('advances the minutes on Day 0', async () => {
    await renderAppOnDay(0);

    await advanceTimers(3 * MS_PER_MINUTE);

    expect(screen.getByText('+ 3 min')).toBeOnTheScreen();
  });

  test('shows no elapsed time in the first minute of a day', async () => {
    await renderAppOnDay(3);

    expect(screen.queryByText('+ 0 min')).not.toBeOnTheScreen();
  });

  test('shows hours and minutes in a narrow window', async () => {
    await renderAppOnDay(12.3, { window: SMALL_WINDOW });

    expect(screen.getByText('+ 7 h 12 min')).toBeOnTheScreen();
  });

  test('says that the base is kept on Day 0 of a later attempt', async () => {
    await renderAppOnDay(0, { records: { quitAttempts: [buildQuitAttempt()] } });

    expect(screen.getByText('Your base is still standing.')).toBeOnTheScreen();
  });

  test('is current on return from the background', async () => {
    const app = await renderAppOnDay(0.5);

    await app.suspendApp(2 * MS_PER_DAY);

    expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
  });
});

describe('scene', () => {
  test('raises a module level when a clean day completes', async () => {
    await renderAppOnDay(0.9999);

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('img', { name: /Circulation Core level 1/ })).toBeOnTheScreen();
  });

  test('does not re-render on the minute timer', async () => {
    await renderAppOnDay(12.3);
    const initialProps = screen.getByRole('img').props;

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('img').props).toBe(initialProps);
  });
});

describe('before quitAt', () => {
  test('shows the quit date', async () => {
    await renderAppOnDay(-5);

    expect(screen.getByText('Landfall on Wednesday, January 13')).toBeOnTheScreen();
  });

  test('counts down at local midnight', async () => {
    const app = await renderAppOnDay(-5);
    await app.suspendApp(9 * MS_PER_HOUR - MS_PER_MINUTE);

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('heading', { name: 'Day −4' })).toBeOnTheScreen();
  });

  test('shows the quit time when it is later today', async () => {
    await renderAppOnDay(-0.25);

    expect(screen.getByText('Landfall at 9:00 pm')).toBeOnTheScreen();
  });

  test('switches to Day 0 at the quit time, after the Day 0 page', async () => {
    await renderAppOnDay(-0.0001);

    await advanceTimers(MS_PER_MINUTE);
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Day 0' })).toBeOnTheScreen();
  });
});

test('shows three reasons and the count of the rest', async () => {
  await renderAppOnDay(1, {
    profile: { reasons: ['Sleep', 'Money', 'Family', 'Running', 'Taste'] },
  });

  expect(
    screen.getByRole('button', { name: /Sleep.*Money.*Family\s*and 2 more/ }),
  ).toBeOnTheScreen();
});
