import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDailyCravings, buildPastCraving } from '../../../test/factories/insights';
import { createSubscribedBilling } from '../../../test/factories/premium';
import {
  buildCraving,
  buildProfile,
  buildSosSession,
  buildWin,
} from '../../../test/factories/records';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { openInsights } from '../../../test/flows/openInsights';
import { pressButton, pressRadio } from '../../../test/userActions';
import { createRange } from '../../shared/domain/arrays';

const getHeading = name => screen.getByRole('heading', { name });

const openPremiumInsights = records =>
  openInsights(records, { billing: createSubscribedBilling() });

describe('without a craving', () => {
  test('the next step opens the craving form', async () => {
    await openInsights();

    await pressButton('Log a craving');

    expect(getHeading('How strong is it?')).toBeOnTheScreen();
  });

  test('a win leaves the page in its empty state', async () => {
    await openInsights({ logEntries: [buildWin()] });

    expect(getHeading('Nothing on the radar yet')).toBeOnTheScreen();
  });
});

describe('with 1 entry', () => {
  const records = { profile: buildProfile(), logEntries: [buildPastCraving(0, '09:00')] };

  test('each chart says what to log next', async () => {
    await openInsights(records);

    expect(screen.getByText(/^Your first week\./)).toBeOnTheScreen();
    expect(screen.getByText(/^It takes 5\./)).toBeOnTheScreen();
    expect(screen.getByText('When you log a craving, tap what set it off.')).toBeOnTheScreen();
  });

  test('the long range claims no pattern', async () => {
    await openPremiumInsights(records);

    await pressRadio('All time');

    expect(getHeading('1 craving so far')).toBeOnTheScreen();
    expect(getHeading('No weekly pattern yet')).toBeOnTheScreen();
  });
});

describe('with 30 entries', () => {
  const logEntries = buildDailyCravings(30, '09:00', { triggerIds: ['coffee'] });

  test('the count is compared with the week before', async () => {
    await openInsights({ logEntries });

    expect(getHeading('6 cravings in 7 days')).toBeOnTheScreen();
    expect(screen.getByText('1 fewer than the week before')).toBeOnTheScreen();
  });

  test('a trigger states its change from the week before', async () => {
    await openInsights({ logEntries });

    expect(
      screen.getByRole('button', { name: /^Coffee, 6 times, 1 fewer than/ }),
    ).toBeOnTheScreen();
  });

  test('the time-of-day chart has a finding and a text equivalent', async () => {
    await openInsights({ logEntries });

    expect(getHeading('Cravings peak at 9–10 am')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Cravings by hour. 9 am: 6.' })).toBeOnTheScreen();
  });

  test('stepping back announces the week', async () => {
    await openInsights({ logEntries });

    await pressButton('Previous week');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 week earlier');
  });

  test('stepping back stops at the fourth week', async () => {
    await openInsights({ logEntries });

    await pressButton('Previous week');
    await pressButton('Previous week');
    await pressButton('Previous week');

    expect(screen.getByText('Dec 12 – Dec 18')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('the 4-week range omits older entries', async () => {
    await openInsights({ logEntries });

    await pressRadio('4 weeks');

    expect(screen.getByText(/^27 in all/)).toBeOnTheScreen();
  });
});

test('with 10,000 entries the long range counts all of them', async () => {
  const logEntries = createRange(10_000).map(index =>
    buildCraving({ at: getTimestampDaysAgo(index / 5) }),
  );
  await openPremiumInsights({ logEntries });

  await pressRadio('All time');

  expect(screen.getByText(/^10,000 in all/)).toBeOnTheScreen();
});

test.each([
  ['every day', createRange(28), 'No weekday stands out'],
  ['Saturdays', [6, 13, 20, 27], 'Saturdays at 9–10 am are busiest'],
])(
  'the weekday map states its finding for cravings on %s',
  async (description, dayOffsets, expectedTitle) => {
    await openPremiumInsights({
      logEntries: dayOffsets.map(daysAgo => buildPastCraving(daysAgo, '09:00')),
    });

    await pressRadio('All time');

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  },
);

test('a partly tracked previous week is compared by daily rate', async () => {
  await openInsights({
    profile: buildProfile({ quitAt: getTimestampDaysAgo(8) }),
    logEntries: buildDailyCravings(8, '09:00'),
  });

  expect(screen.getByText('0.9 a day, after 1 a day in the 2 days before')).toBeOnTheScreen();
});

test('a change in intensity states the mean of both weeks', async () => {
  await openInsights({
    logEntries: [
      buildPastCraving(9, '09:00', { intensity: 8 }),
      buildPastCraving(1, '09:00', { intensity: 5 }),
    ],
  });

  expect(getHeading('Intensity eased from 8 to 5')).toBeOnTheScreen();
});

test('a session that ended early is listed without a success rate', async () => {
  await openInsights({ sosSessions: [buildSosSession({ outcome: 'abandoned' })] });

  expect(screen.getByLabelText('Withdrawal wave, No result, 1 ended early')).toBeOnTheScreen();
});

test('only protocols without a session are listed as not tried', async () => {
  await openInsights({ sosSessions: [buildSosSession({ protocolId: 'withdrawal-wave' })] });

  expect(
    screen.getByLabelText(/^Not tried yet: Just one cigarette, Stress spike, /),
  ).toBeOnTheScreen();
});
