import { screen } from '@testing-library/react-native';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton, pressLink } from '../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/utils/calendar';

function renderHomePage({ day, logEntries = [], quitAttempts = [], window, ...profileFields }) {
  return renderAppOnDay(day, {
    profile: profileFields,
    records: { logEntries, quitAttempts },
    window,
  });
}

describe('day count', () => {
  test('shows clean days and the streak after a slip', async () => {
    await renderHomePage({ day: 12, logEntries: [buildSlip({ at: getTimestampDaysAgo(1.6) })] });

    expect(screen.getByText('11 clean days · 1-day streak')).toBeOnTheScreen();
  });

  test('advances the minutes on Day 0', async () => {
    await renderHomePage({ day: 0 });

    await advanceTimers(3 * MS_PER_MINUTE);

    expect(screen.getByText('+ 3 min')).toBeOnTheScreen();
  });

  test('shows no elapsed time in the first minute of a day', async () => {
    await renderHomePage({ day: 3 });

    expect(screen.queryByText('+ 0 min')).not.toBeOnTheScreen();
  });

  test('shows hours and minutes in a narrow window', async () => {
    await renderHomePage({ day: 12.3, window: SMALL_WINDOW });

    expect(screen.getByText('+ 7 h 12 min')).toBeOnTheScreen();
  });

  test('says that the base is kept on Day 0 of a later attempt', async () => {
    await renderHomePage({ day: 0, quitAttempts: [buildQuitAttempt()] });

    expect(screen.getByText('Your base is still standing.')).toBeOnTheScreen();
  });

  test('is current on return from the background', async () => {
    const app = await renderHomePage({ day: 0.5 });

    await app.suspendApp(2 * MS_PER_DAY);

    expect(screen.getByRole('heading', { name: 'Day 2' })).toBeOnTheScreen();
  });
});

describe('scene', () => {
  test('raises a module level when a clean day completes', async () => {
    await renderHomePage({ day: 0.9999 });

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('img', { name: /Circulation Core level 1/ })).toBeOnTheScreen();
  });

  test('does not re-render on the minute timer', async () => {
    await renderHomePage({ day: 12.3 });
    const initialProps = screen.getByRole('img').props;

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('img').props).toBe(initialProps);
  });
});

describe('before quitAt', () => {
  test('shows the quit date', async () => {
    await renderHomePage({ day: -5 });

    expect(screen.getByText('Landfall on Wednesday, January 13')).toBeOnTheScreen();
  });

  test('counts down at local midnight', async () => {
    const app = await renderHomePage({ day: -5 });
    await app.suspendApp(9 * MS_PER_HOUR - MS_PER_MINUTE);

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('heading', { name: 'Day −4' })).toBeOnTheScreen();
  });

  test('shows the quit time when it is later today', async () => {
    await renderHomePage({ day: -0.25 });

    expect(screen.getByText('Landfall at 9:00 pm')).toBeOnTheScreen();
  });

  test('switches to Day 0 at the quit time, after the Day 0 page', async () => {
    await renderHomePage({ day: -0.0001 });

    await advanceTimers(MS_PER_MINUTE);
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Day 0' })).toBeOnTheScreen();
  });

  test('shows the savings of earlier attempts', async () => {
    await renderHomePage({ day: -5, quitAttempts: [buildQuitAttempt({ savings: 225 })] });

    expect(screen.getByText('a year, on top of $225.00 saved')).toBeOnTheScreen();
  });

  test('shows no amount avoided', async () => {
    await renderHomePage({ day: -5 });

    expect(screen.queryByText(/not smoked/)).not.toBeOnTheScreen();
  });
});

describe('savings', () => {
  test('refreshes each minute', async () => {
    await renderHomePage({ day: 0, baselineDaily: 30 });

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByText('$0.01')).toBeOnTheScreen();
  });

  test('keeps the minor unit where it fits in a narrow window', async () => {
    await renderHomePage({ day: 480, window: SMALL_WINDOW });

    expect(screen.getByText('$2,400.00')).toBeOnTheScreen();
  });

  test('omits the minor unit where it does not fit', async () => {
    await renderHomePage({ day: 480.15, currency: 'SEK', window: SMALL_WINDOW });

    expect(screen.getByText('SEK 2,400')).toBeOnTheScreen();
  });

  test('includes the font scale in the width of the amount', async () => {
    await renderHomePage({
      day: 480.15,
      currency: 'SEK',
      window: { width: 390, height: 844, fontScale: 1.4 },
    });

    expect(screen.getByText('SEK 2,400')).toBeOnTheScreen();
  });

  test.each([
    { day: 2.29, expected: '392 puffs not vaped' },
    { day: 4.5, expected: '1.2 devices not vaped' },
  ])('shows "$expected" to a device user on day $day', async ({ day, expected }) => {
    await renderHomePage({ day, nicotineType: 'vape' });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('uses the current price for the yearly figure', async () => {
    const prices = [
      { effectiveAt: 0, packagePrice: 10, packageSize: 20 },
      { effectiveAt: getTimestampDaysAgo(5), packagePrice: 12, packageSize: 20 },
    ];

    await renderHomePage({ day: 15, prices });

    expect(screen.getByText('On track for $2,190 a year')).toBeOnTheScreen();
  });

  test.each([
    { nicotineType: 'cigarette', expected: '22 cigarettes not smoked' },
    { nicotineType: 'snus', expected: '27 portions not used' },
    { nicotineType: 'pouch', expected: '34 pouches not used' },
  ])('rounds the amount avoided down to "$expected"', async ({ nicotineType, expected }) => {
    await renderHomePage({ day: 2.29, nicotineType });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('milestone', () => {
  test('shows the next milestone with the remaining time', async () => {
    await renderHomePage({ day: 11 });

    expect(
      screen.getByRole('button', { name: /Next milestone.*2 weeks.*3 days to go/ }),
    ).toBeOnTheScreen();
  });

  test('says that an interval restarted by a slip counts in a row', async () => {
    await renderHomePage({ day: 3, logEntries: [buildSlip({ at: getTimestampDaysAgo(0.75) })] });

    expect(
      screen.getByRole('button', { name: /72 hours.*in a row\s2 days to go/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    { day: 13, expected: 'Tomorrow at 3:00 pm' },
    { day: 11, expected: 'Monday, January 11' },
  ])('dates the milestone "$expected" on day $day', async ({ day, expected }) => {
    await renderHomePage({ day });

    await pressButton(/Next milestone/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('opens the source of a health claim', async () => {
    const app = await renderHomePage({ day: 11 });

    await pressButton(/Next milestone/);
    await pressLink('Source: NHS Better Health');

    expect(app.services.linking.openedUrls).toEqual(['https://quitnow.smokefree.nhs.uk/Home/']);
  });

  test('shows no source for a habit description', async () => {
    await renderHomePage({ day: 11, nicotineType: 'pouch' });

    await pressButton(/Next milestone/);

    expect(screen.getByText('Used to an empty lip')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  test('marks the open milestone as reached when its time arrives', async () => {
    await renderHomePage({ day: 13.9999 });
    await pressButton(/Next milestone/);

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByText('Reached')).toBeOnTheScreen();
  });

  test('shows the last milestone when all are reached', async () => {
    await renderHomePage({ day: 4000 });

    expect(screen.getByRole('button', { name: /10 years.*All reached/ })).toBeOnTheScreen();
  });
});

test('shows three reasons and the count of the rest', async () => {
  await renderHomePage({ day: 1, reasons: ['Sleep', 'Money', 'Family', 'Running', 'Taste'] });

  expect(
    screen.getByRole('button', { name: /Sleep.*Money.*Family\s*and 2 more/ }),
  ).toBeOnTheScreen();
});
