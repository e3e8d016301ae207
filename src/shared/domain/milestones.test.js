import fc from 'fast-check';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { MS_PER_MINUTE } from '../utils/calendar';
import { getNextMilestone, getRecentMilestone, listMilestones } from './milestones';
import { calculateQuitProgress } from './progress';
import { reconcileState } from './reconcileState';
import { DEFAULT_RECORDS } from './records/recordTypes';

const getTimestampOnDay = day => getTimestampDaysAgo(-day);
const QUIT_AT = getTimestampOnDay(0);
const SLIP_DAYS_ARBITRARY = fc.array(fc.integer({ min: -20, max: 200 }).map(tenths => tenths / 10));

function buildSlips(slipDays) {
  return slipDays
    .map(day => buildSlip({ at: getTimestampOnDay(day) }))
    .sort((first, second) => first.at - second.at);
}

function buildRecords(slipDays = []) {
  return {
    ...DEFAULT_RECORDS,
    profile: buildProfile({ quitAt: QUIT_AT }),
    logEntries: buildSlips(slipDays),
  };
}

function findMilestone(records, { id, day }) {
  return listMilestones(records, getTimestampOnDay(day)).find(milestone => milestone.id === id);
}

describe('listMilestones', () => {
  test('restarts an interval milestone at the last slip', () => {
    const milestone = findMilestone(buildRecords([2]), { id: '72-hours', day: 3.5 });

    expect(milestone).toMatchObject({ isReached: false, at: getTimestampOnDay(5), fraction: 0.5 });
  });

  test('dates an interval milestone by the first interval that was long enough', () => {
    const milestone = findMilestone(buildRecords([0.5, 3, 4]), { id: '48-hours', day: 4.5 });

    expect(milestone).toMatchObject({ isReached: true, at: getTimestampOnDay(2.5) });
  });

  test('delays a clean-day milestone by one day per distinct slip day', () => {
    const milestone = findMilestone(buildRecords([3.2, 3.8, 7.1]), { id: '2-weeks', day: 10.5 });

    expect(milestone.at).toBe(getTimestampOnDay(16));
  });

  test('keeps the completed clean days in the fraction after a slip today', () => {
    const milestone = findMilestone(buildRecords([7.4]), { id: '2-weeks', day: 7.5 });

    expect(milestone.fraction).toBe(0.5);
  });

  test('reaches a milestone that maxCleanDays covers, no later than now', () => {
    const records = {
      ...buildRecords([3.2]),
      profile: buildProfile({ quitAt: QUIT_AT, maxCleanDays: 10 }),
    };

    const milestone = findMilestone(records, { id: '10-days', day: 10.5 });

    expect(milestone).toMatchObject({ isReached: true, at: getTimestampOnDay(10.5) });
  });

  test('ignores slips before quitAt', () => {
    const milestone = findMilestone(buildRecords([-0.5]), { id: '24-hours', day: 0.75 });

    expect(milestone.at).toBe(getTimestampOnDay(1));
  });

  test('reaches a clean-day milestone exactly when progressDays does', () => {
    fc.assert(
      fc.property(SLIP_DAYS_ARBITRARY, fc.integer({ min: 20, max: 30 }), (slipDays, day) => {
        const records = buildRecords(slipDays);
        const { progressDays } = calculateQuitProgress(records, getTimestampOnDay(day));

        expect(findMilestone(records, { id: '3-weeks', day }).isReached).toBe(progressDays >= 21);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reaches an interval milestone despite a slip exactly at its end', () => {
    expect(findMilestone(buildRecords([1]), { id: '24-hours', day: 1 }).isReached).toBe(true);
  });
});

describe('getNextMilestone', () => {
  test('returns the fraction and the expected timestamp', () => {
    const milestone = getNextMilestone(buildRecords(), QUIT_AT + 5 * MS_PER_MINUTE);

    expect(milestone).toMatchObject({
      id: '20-minutes',
      fraction: 0.25,
      at: QUIT_AT + 20 * MS_PER_MINUTE,
    });
  });

  test('returns the first milestone with no progress before quitAt', () => {
    const milestone = getNextMilestone(buildRecords(), getTimestampOnDay(-5));

    expect(milestone).toMatchObject({ id: '20-minutes', fraction: 0 });
  });

  test('advances at a future timestamp without stored unlocks', () => {
    expect(getNextMilestone(buildRecords(), getTimestampOnDay(14)).id).toBe('3-weeks');
  });

  test('prefers a longer milestone that is expected sooner', () => {
    const records = buildRecords([2.5, 5.1]);

    expect(getNextMilestone(records, getTimestampOnDay(5.5)).id).toBe('5-days');
  });

  test('returns null when all milestones are reached', () => {
    expect(getNextMilestone(buildRecords(), getTimestampOnDay(3653))).toBeNull();
  });
});

test.each([
  { id: '6-months', quitDate: '2026-06-22', expectedDate: '2026-12-22' },
  { id: '2-years', quitDate: '2026-06-22', expectedDate: '2028-06-22' },
  { id: '3-years', quitDate: '2026-01-10', expectedDate: '2029-01-10' },
  { id: '10-years', quitDate: '2026-06-22', expectedDate: '2036-06-22' },
])('expects $id on the anniversary of $quitDate', ({ id, quitDate, expectedDate }) => {
  const quitAt = Date.parse(quitDate);
  const records = { ...DEFAULT_RECORDS, profile: buildProfile({ quitAt }) };

  const milestone = listMilestones(records, quitAt).find(item => item.id === id);

  expect(milestone.at).toBe(Date.parse(expectedDate));
});

describe('reconcileState', () => {
  test('stores the historical timestamp of a milestone reached while the app was closed', () => {
    const { milestoneUnlocks } = reconcileState(buildRecords(), getTimestampOnDay(200));

    expect(milestoneUnlocks.at(-1)).toEqual({
      milestoneId: '6-months',
      quitAt: QUIT_AT,
      reachedAt: getTimestampOnDay(183),
    });
  });

  test('returns the same records when no milestone is new', () => {
    const records = reconcileState(buildRecords(), getTimestampOnDay(10.1));

    expect(reconcileState(records, getTimestampOnDay(10.2))).toBe(records);
  });

  test('drops the unlocks when quitAt changes', () => {
    const records = reconcileState(buildRecords(), getTimestampOnDay(10));
    const profile = { ...records.profile, quitAt: getTimestampOnDay(10) };

    const { milestoneUnlocks } = reconcileState({ ...records, profile }, getTimestampOnDay(10));

    expect(milestoneUnlocks).toEqual([]);
  });

  test('keeps a milestone reached after a backdated slip splits its interval', () => {
    const records = reconcileState(buildRecords(), getTimestampOnDay(3.5));

    const milestone = findMilestone(
      { ...records, logEntries: buildSlips([2]) },
      { id: '72-hours', day: 3.5 },
    );

    expect(milestone).toMatchObject({ isReached: true, at: getTimestampOnDay(3) });
  });

  test('does not count an unlock dated in the future after the clock moves back', () => {
    const records = reconcileState(buildRecords(), getTimestampOnDay(400));

    expect(getNextMilestone(records, getTimestampOnDay(4)).id).toBe('5-days');
  });
});

describe('getRecentMilestone', () => {
  test.each([
    { day: 0.02, slipDays: [], expected: '20-minutes' },
    { day: 1.1, slipDays: [], expected: '24-hours' },
    { day: 14.9, slipDays: [], expected: '2-weeks' },
    { day: 15.5, slipDays: [3.5], expected: '2-weeks' },
  ])('returns $expected on day $day with slips on $slipDays', ({ day, slipDays, expected }) => {
    expect(getRecentMilestone(buildRecords(slipDays), getTimestampOnDay(day)).id).toBe(expected);
  });

  test.each([
    ['before the first milestone', 0.01, []],
    ['24 hours after a milestone', 15, []],
    ['after a later slip', 1.5, [1.2]],
  ])('returns null %s', (description, day, slipDays) => {
    expect(getRecentMilestone(buildRecords(slipDays), getTimestampOnDay(day))).toBeNull();
  });
});
