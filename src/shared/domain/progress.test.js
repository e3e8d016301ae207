import fc from 'fast-check';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { NOW } from '../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, toTimestamp } from '../utils/calendar';
import { calculateBestStreak, calculateProgress, calculateQuitProgress } from './progress';

const QUIT_AT = NOW;

function getTimestampOnDay(day) {
  return QUIT_AT + Math.round(day * MS_PER_DAY);
}

describe('calculateProgress', () => {
  test.each([
    { day: 10.5, slipDays: [10.4], expected: { daysOff: 10, cleanDays: 10, streakDays: 0 } },
    { day: 12, slipDays: [10.4], expected: { daysOff: 12, cleanDays: 11, streakDays: 1 } },
    { day: 0.5, slipDays: [0.2], expected: { daysOff: 0, cleanDays: 0, streakDays: 0 } },
    {
      day: 10.5,
      slipDays: [3.2, 3.8, 7.1],
      expected: { daysOff: 10, cleanDays: 8, streakDays: 3 },
    },
    { day: -5, slipDays: [], expected: { daysOff: 0, cleanDays: 0, streakDays: 0 } },
    { day: 4, slipDays: [0], expected: { daysOff: 4, cleanDays: 3, streakDays: 4 } },
    { day: 4, slipDays: [-0.5], expected: { daysOff: 4, cleanDays: 4, streakDays: 4 } },
  ])('returns $expected on day $day with slips on $slipDays', ({ day, slipDays, expected }) => {
    const progress = calculateProgress({
      quitAt: QUIT_AT,
      now: getTimestampOnDay(day),
      slipTimestamps: slipDays.map(getTimestampOnDay),
    });

    expect(progress).toEqual(expected);
  });

  test('does not increment daysOff at local midnight', () => {
    const quitAt = toTimestamp('2027-01-08', '23:50');

    const progress = calculateProgress({
      quitAt,
      now: quitAt + 20 * MS_PER_MINUTE,
      slipTimestamps: [],
    });

    expect(progress.daysOff).toBe(0);
  });

  test.each([
    { quitDate: '2027-03-13', date: '2027-03-14', time: '21:30', expected: 0 },
    { quitDate: '2027-11-06', date: '2027-11-07', time: '20:30', expected: 1 },
  ])(
    'counts 24-hour periods across the clock change on $date',
    ({ quitDate, date, time, expected }) => {
      const progress = calculateProgress({
        quitAt: toTimestamp(quitDate, '21:00'),
        now: toTimestamp(date, time),
        slipTimestamps: [],
      });

      expect(progress.daysOff).toBe(expected);
    },
  );

  test('keeps daysOff independent of slips', () => {
    const timestamp = fc.integer({ min: getTimestampOnDay(-5), max: getTimestampOnDay(40) });

    fc.assert(
      fc.property(fc.array(timestamp), slipTimestamps => {
        const now = getTimestampOnDay(40);
        expect(calculateProgress({ quitAt: QUIT_AT, now, slipTimestamps }).daysOff).toBe(40);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateQuitProgress', () => {
  test('keeps progressDays at maxCleanDays after a backdated slip', () => {
    const records = {
      profile: buildProfile({ maxCleanDays: 10 }),
      logEntries: [buildSlip({ at: getTimestampOnDay(3.2) })],
    };

    expect(calculateQuitProgress(records, getTimestampOnDay(10.5)).progressDays).toBe(10);
  });

  test('caps progressDays at daysOff after the clock moves back', () => {
    const records = { profile: buildProfile({ maxCleanDays: 300 }), logEntries: [] };

    expect(calculateQuitProgress(records, getTimestampOnDay(4)).progressDays).toBe(4);
  });

  test('counts local dates for dayNumber before quitAt', () => {
    const profile = buildProfile({ quitAt: toTimestamp('2027-01-13', '00:00') });

    expect(calculateQuitProgress({ profile, logEntries: [] }, NOW).dayNumber).toBe(-5);
  });

  test('reports hasQuit as false earlier on the quit date', () => {
    const profile = buildProfile({ quitAt: NOW + MS_PER_HOUR });

    expect(calculateQuitProgress({ profile, logEntries: [] }, NOW).hasQuit).toBe(false);
  });

  test('reports hasQuit as true exactly at quitAt', () => {
    const records = { profile: buildProfile({ quitAt: QUIT_AT }), logEntries: [] };

    expect(calculateQuitProgress(records, QUIT_AT).hasQuit).toBe(true);
  });
});

test('calculateBestStreak ignores a slip after now', () => {
  const bestStreak = calculateBestStreak({
    quitAt: QUIT_AT,
    now: getTimestampOnDay(3),
    slipTimestamps: [getTimestampOnDay(10)],
  });

  expect(bestStreak).toBe(3);
});
