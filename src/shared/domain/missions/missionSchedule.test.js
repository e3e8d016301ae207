import { buildSlip } from '../../../../test/factories/logEntries';
import { buildMissionCompletion } from '../../../../test/factories/missions';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { createRange } from '../../utils/arrays';
import { DEFAULT_RECORDS } from '../records/recordTypes';
import {
  getMissionSchedule,
  getMissionUnlockTimestamp,
  isMissionUnlocked,
} from './missionSchedule';

const YESTERDAY = getTimestampDaysAgo(1);

function buildRecords({ daysOff, maxCleanDays = 0, ...records }) {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(daysOff), maxCleanDays });
  return { ...DEFAULT_RECORDS, profile, ...records };
}

function getSchedule({ completedDays = [], completedAt = YESTERDAY, ...options }) {
  const missionCompletions = completedDays.map(day => buildMissionCompletion({ day, completedAt }));
  return getMissionSchedule(buildRecords({ missionCompletions, ...options }), NOW);
}

describe('getMissionSchedule', () => {
  test.each([
    [-180, 'headStart', -20],
    [-20, 'daily', -20],
    [-5, 'daily', -5],
    [-0.25, 'daily', 0],
    [0.9, 'daily', 0],
    [1, 'daily', 1],
    [365, 'daily', 365],
    [366, 'weekly', 366],
    [372, 'weekly', 366],
    [373, 'weekly', 373],
    [729, 'weekly', 723],
    [730, 'ended', 723],
  ])('%d days after quitAt is in the %s phase at mission %d', (daysOff, phase, missionDay) => {
    expect(getSchedule({ daysOff })).toMatchObject({ phase, missionDay });
  });

  test('does not advance for a day with a slip', () => {
    const logEntries = [buildSlip({ at: getTimestampDaysAgo(1.6) })];

    expect(getSchedule({ daysOff: 12, logEntries }).missionDay).toBe(11);
  });

  test('does not move back after a backdated slip', () => {
    const logEntries = [buildSlip({ at: getTimestampDaysAgo(5) })];

    expect(getSchedule({ daysOff: 10.5, maxCleanDays: 10, logEntries }).missionDay).toBe(10);
  });

  test('keeps a head start mission on the date of its completion', () => {
    expect(getSchedule({ daysOff: -60, completedDays: [-20], completedAt: NOW }).missionDay).toBe(
      -20,
    );
  });

  test('offers the next head start mission on the following date', () => {
    expect(getSchedule({ daysOff: -60, completedDays: [-20] }).missionDay).toBe(-19);
  });

  test('offers a preparation mission for review once the head start is complete', () => {
    const completedDays = createRange(12).map(index => index - 20);

    expect(getSchedule({ daysOff: -59, completedDays }).reviewDay).toBe(-19);
  });

  describe('after the mission of Day 0 was completed on the previous date', () => {
    test('offers an extra mission', () => {
      expect(getSchedule({ daysOff: 0.8, completedDays: [0] })).toMatchObject({
        phase: 'extra',
        scheduledDay: 0,
        missionDay: -9,
      });
    });

    test('skips an extra mission that is complete', () => {
      expect(getSchedule({ daysOff: 0.8, completedDays: [-9, 0] }).missionDay).toBe(-14);
    });

    test('offers one extra mission per date', () => {
      const missionCompletions = [
        buildMissionCompletion({ day: 0, completedAt: YESTERDAY }),
        buildMissionCompletion({ day: -9, completedAt: NOW }),
      ];

      expect(getSchedule({ daysOff: 0.8, missionCompletions }).phase).toBe('daily');
    });

    test('offers none once every extra mission is complete', () => {
      const completedDays = [-17, -14, -10, -9, 0];

      expect(getSchedule({ daysOff: 0.8, completedDays }).phase).toBe('daily');
    });
  });

  test('offers no extra mission after the first chapter', () => {
    expect(getSchedule({ daysOff: 31.8, completedDays: [31] }).phase).toBe('daily');
  });

  test('offers no review while the weekly mission is incomplete', () => {
    expect(getSchedule({ daysOff: 370 }).reviewDay).toBeNull();
  });

  test('offers a review between weekly missions', () => {
    expect(getSchedule({ daysOff: 370, completedDays: [366] }).reviewDay).toBe(297);
  });

  test('offers a different review each day after the last mission', () => {
    const reviewDays = [4000, 4001].map(daysOff => getSchedule({ daysOff }).reviewDay);

    expect(reviewDays).toEqual([113, 114]);
  });
});

test.each([
  [12, 12, true],
  [13, 12, false],
  [-3, 200, true],
  [-9, -180, true],
  [-8, -180, false],
])('isMissionUnlocked(%d, %d) is %s', (day, currentDay, expected) => {
  expect(isMissionUnlocked(day, currentDay)).toBe(expected);
});

describe('getMissionUnlockTimestamp', () => {
  test('unlocks a preparation mission at local midnight', () => {
    expect(getMissionUnlockTimestamp(buildRecords({ daysOff: -5 }), -4)).toBe(
      Date.parse('2027-01-09T00:00-05:00'),
    );
  });

  test('unlocks a later mission at the quit time', () => {
    expect(getMissionUnlockTimestamp(buildRecords({ daysOff: 3 }), 4)).toBe(
      Date.parse('2027-01-09T15:00-05:00'),
    );
  });

  test('is a day later after a slip', () => {
    const records = buildRecords({ daysOff: 3, logEntries: [buildSlip()] });

    expect(getMissionUnlockTimestamp(records, 4)).toBe(Date.parse('2027-01-10T15:00-05:00'));
  });

  test('ignores a slip when maxCleanDays covers the day', () => {
    const records = buildRecords({ daysOff: 3, maxCleanDays: 9, logEntries: [buildSlip()] });

    expect(getMissionUnlockTimestamp(records, 4)).toBe(Date.parse('2027-01-09T15:00-05:00'));
  });

  test('ignores a backdated slip when day equals maxCleanDays', () => {
    const logEntries = [buildSlip({ at: getTimestampDaysAgo(5) })];
    const records = buildRecords({ daysOff: 10, maxCleanDays: 10, logEntries });

    expect(getMissionUnlockTimestamp(records, 10)).toBe(NOW);
  });
});
