import { screen } from '@testing-library/react-native';

import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppWithTaper } from '../../../test/flows/openTaper';
import { queryButton, queryHeading } from '../../../test/support/queries';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';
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

test('shows the savings of completed days during a taper', async () => {
  await renderAppWithTaper({ taper: { elapsedDays: 1, doses: [8, 2] } });

  expect(queryButton(/^Saved by tapering\s*\$0\.60/)).toBeOnTheScreen();
});

describe('after a taper that saved $0.60', () => {
  function renderAppAfterTaper(quitAttempts = []) {
    return renderAppWithTaper({
      taper: { elapsedDays: 21, doses: [8] },
      records: { quitAttempts, dayZeroPrompt: null },
      now: Date.parse('2027-01-08T05:00Z'),
    });
  }

  test('includes the taper in the total', async () => {
    await renderAppAfterTaper();

    expect(queryButton(/^Since Day 0\s*\$3\.00\s*\$3\.60 in total/)).toBeOnTheScreen();
  });

  test.each([
    ['Saved in total', '$228.60'],
    ['By tapering', '$0.60'],
    ['Earlier attempts', '$225.00'],
  ])('the sheet lists "%s" as %s', async (label, expected) => {
    const attempt = buildQuitAttempt({
      quitAt: getTimestampDaysAgo(90),
      endedAt: getTimestampDaysAgo(45),
      savings: 225,
    });
    await renderAppAfterTaper([attempt]);

    await pressButton(/^Since Day 0/);

    expect(screen.getByText(label).parent).toHaveTextContent(`${label}${expected}`);
  });
});

test.each([
  ['Saved in total', '$10.00 + €225.00'],
  ['Earlier attempts', '€225.00'],
])('after a change of currency, the sheet lists "%s" as %s', async (label, expected) => {
  const quitAttempts = [buildQuitAttempt({ savings: 225, currency: 'EUR' })];
  await renderAppOnDay(2, { records: { quitAttempts } });

  await pressButton(/^Since Day 0/);

  expect(screen.getByText(label).parent).toHaveTextContent(`${label}${expected}`);
});

describe('the sheet at $5 a day', () => {
  async function openSheet() {
    await renderAppOnDay(2);
    await pressButton(/^Saved so far/);
  }

  test.each(['$35 a week', '$152 a month', '$1,825 a year'])('projects %s', async expected => {
    await openSheet();

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('opens the savings goal', async () => {
    await openSheet();

    await pressButton('Set a goal');

    expect(queryHeading('Savings goal')).toBeOnTheScreen();
  });
});
