import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDailyCravings, buildPastCraving } from '../../../test/factories/insights';
import { buildCraving, buildWin } from '../../../test/factories/logEntries';
import { createSubscribedBilling } from '../../../test/factories/premium';
import { buildProfile } from '../../../test/factories/profiles';
import { buildSosSession } from '../../../test/factories/sosSessions';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { openInsights } from '../../../test/flows/openInsights';
import { queryHeading } from '../../../test/support/queries';
import { pressButton, pressRadio, pressTab } from '../../../test/support/userActions';
import { createRange } from '../../shared/utils/arrays';

const openPremiumInsights = records =>
  openInsights({ records, billing: createSubscribedBilling() });

describe('without a craving', () => {
  test('the next step opens the craving form', async () => {
    await openInsights();

    await pressButton('Log a craving');

    expect(queryHeading('How strong is it?')).toBeOnTheScreen();
  });

  test('a win leaves the page in its empty state', async () => {
    await openInsights({ records: { logEntries: [buildWin()] } });

    expect(queryHeading('Find your pattern')).toBeOnTheScreen();
  });
});

describe('with 1 entry', () => {
  const records = { profile: buildProfile(), logEntries: [buildPastCraving(0, '09:00')] };

  test.each([
    ['count', 'Too early for a trend'],
    ['time-of-day', /^Log 5 cravings to see them\./],
    ['trigger', 'When you log a craving, tap what set it off.'],
  ])('the %s chart says that it needs more entries', async (_, expectedText) => {
    await openInsights({ records });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the long range claims no pattern', async () => {
    await openPremiumInsights(records);

    await pressRadio('All time');

    expect(screen.getByText('Too early for a trend')).toBeOnTheScreen();
    expect(queryHeading('No weekly pattern yet')).toBeOnTheScreen();
  });
});

describe('with 30 entries', () => {
  const logEntries = buildDailyCravings(30, '09:00', { triggerIds: ['coffee'] });

  test('the count is compared with the week before', async () => {
    await openInsights({ records: { logEntries } });

    expect(queryHeading('6 cravings in 7 days')).toBeOnTheScreen();
    expect(screen.getByText('1 fewer than the week before')).toBeOnTheScreen();
  });

  test('a trigger states its change from the week before', async () => {
    await openInsights({ records: { logEntries } });

    expect(
      screen.getByRole('button', { name: /^Coffee, 6 times, 1 fewer than/ }),
    ).toBeOnTheScreen();
  });

  test('the time-of-day chart has a finding', async () => {
    await openInsights({ records: { logEntries } });

    expect(queryHeading('Cravings peak at 9–\u206010 am')).toBeOnTheScreen();
  });

  test('the time-of-day chart has a text equivalent', async () => {
    await openInsights({ records: { logEntries } });

    expect(screen.getByRole('img', { name: 'Cravings by hour. 9 am: 6.' })).toBeOnTheScreen();
  });

  test('stepping back announces the week', async () => {
    await openInsights({ records: { logEntries } });

    await pressButton('Previous week');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 week earlier');
  });

  test('stepping back stops at the fourth week', async () => {
    await openInsights({ records: { logEntries } });

    await pressButton('Previous week');
    await pressButton('Previous week');
    await pressButton('Previous week');

    expect(screen.getByText('Dec 12 – Dec 18')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('the 4-week range omits older entries', async () => {
    await openInsights({ records: { logEntries } });

    await pressRadio('4 weeks');

    expect(queryHeading('27 cravings in 28 days')).toBeOnTheScreen();
  });
});

test('with 10,000 entries the long range counts all of them', async () => {
  const logEntries = createRange(10_000).map(index =>
    buildCraving({ at: getTimestampDaysAgo(index / 5) }),
  );
  await openPremiumInsights({ logEntries });

  await pressRadio('All time');

  expect(queryHeading(/^10,000 cravings in/)).toBeOnTheScreen();
});

test.each([
  ['every day', createRange(28), 'No weekday stands out'],
  ['Saturdays', [6, 13, 20, 27], 'Saturdays at 9–\u206010 am are busiest'],
])(
  'the weekday map states its finding for cravings on %s',
  async (_, dayOffsets, expectedTitle) => {
    await openPremiumInsights({
      logEntries: dayOffsets.map(daysAgo => buildPastCraving(daysAgo, '09:00')),
    });

    await pressRadio('All time');

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  },
);

test('a partly tracked previous week is compared by daily rate', async () => {
  await openInsights({
    records: {
      profile: buildProfile({ quitAt: getTimestampDaysAgo(10) }),
      logEntries: [
        ...buildDailyCravings(10, '09:00'),
        buildPastCraving(9, '12:00'),
        buildPastCraving(8, '12:00'),
      ],
    },
  });

  expect(screen.getByText('0.9 a day, down from 1.5')).toBeOnTheScreen();
});

test('a change in intensity states the mean of both weeks', async () => {
  await openInsights({
    records: {
      logEntries: [
        buildPastCraving(9, '09:00', { intensity: 8 }),
        buildPastCraving(1, '09:00', { intensity: 5 }),
      ],
    },
  });

  expect(queryHeading('Intensity eased from 8 to 5')).toBeOnTheScreen();
});

test('a session that ended early is listed without a success rate', async () => {
  await openInsights({ records: { sosSessions: [buildSosSession({ outcome: 'abandoned' })] } });

  expect(screen.getByLabelText('Withdrawal wave, No result, 1 ended early')).toBeOnTheScreen();
});

test('only protocols without a session are listed as not tried', async () => {
  await openInsights({
    records: { sosSessions: [buildSosSession({ protocolId: 'withdrawal-wave' })] },
  });

  expect(
    screen.getByLabelText(/^Not tried yet: Just one cigarette, Stress spike, /),
  ).toBeOnTheScreen();
});

test('the day of the installation is not the baseline of the 4-week range', async () => {
  await openInsights({
    records: {
      profile: buildProfile({ quitAt: getTimestampDaysAgo(14) }),
      logEntries: createRange(14).map(daysAgo => buildPastCraving(daysAgo, '09:00')),
    },
  });

  await pressRadio('4 weeks');

  expect(screen.getByText('1 a day lately, much as before')).toBeOnTheScreen();
});

test('a forecast that is still learning opens the craving form', async () => {
  await openInsights({ records: { logEntries: buildDailyCravings(5, '09:00') } });
  await pressButton(/^Your forecast is still learning 5 of 7 days/);

  await pressButton('Log a craving');

  expect(screen.getByRole('button', { name: 'Save craving' })).toBeOnTheScreen();
});

describe('a craving deleted in another tab', () => {
  beforeEach(async () => {
    await openPremiumInsights({
      logEntries: [
        buildPastCraving(2, '09:00', { intensity: 2 }),
        buildPastCraving(1, '09:00', { intensity: 8 }),
      ],
    });
    await pressRadio('All time');
    await pressTab('Log');
    await pressButton(/^Strong craving, /);
    await pressButton('Delete craving');
  });

  test('is still counted while Insights is unfocused', () => {
    expect(
      screen.getByLabelText('2 cravings in 61 days', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('is subtracted when Insights regains focus', async () => {
    await pressTab('Insights');

    expect(queryHeading('1 craving in 61 days')).toBeOnTheScreen();
  });
});
