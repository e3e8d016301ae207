import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { findLevelUnlock, getBaseDayCount, listBaseModules } from './baseModules';

describe('listBaseModules', () => {
  test.each([
    { dayCount: 0, expected: [0, 0, 0, 0, 0, 0] },
    { dayCount: 1, expected: [0, 1, 0, 0, 0, 0] },
    { dayCount: 11, expected: [2, 3, 2, 2, 1, 1] },
    { dayCount: 364, expected: [4, 5, 5, 5, 5, 5] },
    { dayCount: 365, expected: [5, 5, 5, 5, 5, 5] },
  ])('returns levels $expected at $dayCount days', ({ dayCount, expected }) => {
    expect(listBaseModules(dayCount).map(({ level }) => level)).toEqual(expected);
  });
});

describe('getBaseDayCount', () => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(10.5), maxCleanDays: 10 });

  test('does not decrease after backdated slips', () => {
    const logEntries = [7.3, 6.7, 3.4].map(days => buildSlip({ at: getTimestampDaysAgo(days) }));

    expect(getBaseDayCount({ profile, logEntries, quitAttempts: [] }, NOW)).toBe(10);
  });

  test.each([
    { maxProgressDays: 45, expected: 45 },
    { maxProgressDays: 4, expected: 10 },
  ])(
    'returns $expected after an attempt of $maxProgressDays days',
    ({ maxProgressDays, expected }) => {
      const records = { profile, logEntries: [], quitAttempts: [{ maxProgressDays }] };

      expect(getBaseDayCount(records, NOW)).toBe(expected);
    },
  );
});

describe('findLevelUnlock', () => {
  const records = {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(10.5), maxCleanDays: 10 }),
    logEntries: [buildSlip({ at: getTimestampDaysAgo(7.3) })],
    quitAttempts: [],
  };

  test('dates a level at the end of its last clean day', () => {
    expect(findLevelUnlock(records, NOW, 3)).toEqual({
      isFromEarlierAttempt: false,
      reachedAt: getTimestampDaysAgo(7.5),
    });
  });

  test('dates a level one day later after a day with a slip', () => {
    expect(findLevelUnlock(records, NOW, 5).reachedAt).toBe(getTimestampDaysAgo(4.5));
  });

  test('gives no date for a level above the clean days left by a backdated slip', () => {
    expect(findLevelUnlock(records, NOW, 10).reachedAt).toBeNull();
  });

  test('returns null for a level that is not reached', () => {
    expect(findLevelUnlock(records, NOW, 11)).toBeNull();
  });

  test('uses the first attempt that reached the level', () => {
    const quitAttempts = [buildQuitAttempt({ quitAt: getTimestampDaysAgo(100) })];

    expect(findLevelUnlock({ ...records, quitAttempts }, NOW, 3)).toEqual({
      isFromEarlierAttempt: true,
      reachedAt: getTimestampDaysAgo(97),
    });
  });
});
