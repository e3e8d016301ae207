import fc from 'fast-check';

import {
  buildDailyCravings,
  buildInsightRecords,
  buildPastCraving,
} from '../../../../test/factories/insights';
import { buildSlip } from '../../../../test/factories/logEntries';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { getPastTimestamp } from '../../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { sumBy } from '../../utils/arrays';
import { addDays, toEpochHour } from '../../utils/calendar';
import { forecastCravings, getUpcomingForecast, isBacktestSignificant } from './forecast';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

function forecastEntries(logEntries, date = FRIDAY) {
  return forecastCravings(buildInsightRecords({ logEntries }), date);
}

describe('hours', () => {
  test('are smoothed across midnight', () => {
    expect(forecastEntries([buildPastCraving(1, '23:30')]).hours).toEqual([0, 22, 23]);
  });

  test('count one event per date and hour', () => {
    const sameHourEntries = ['09:00', '09:10', '09:20', '09:30'].map(time =>
      buildPastCraving(1, time),
    );

    expect(forecastEntries([...sameHourEntries, ...buildDailyCravings(3, '16:00')]).hours).toEqual([
      15, 16, 17,
    ]);
  });

  test('favor one recent event over one that is more than a half-life older', () => {
    expect(
      forecastEntries([buildPastCraving(9, '09:00'), buildPastCraving(1, '16:00')]).hours,
    ).toEqual([15, 16, 17]);
  });

  test.each([
    [FRIDAY, [8, 9, 10]],
    [SATURDAY, [19, 20, 21]],
  ])('for %s favor days of the same type', (date, expectedHours) => {
    const sundayCraving = buildPastCraving(5, '20:00');
    const mondayCraving = buildPastCraving(4, '09:00');

    expect(forecastEntries([sundayCraving, mondayCraving], date).hours).toEqual(expectedHours);
  });
});

describe('history', () => {
  test.each([
    [0, 0],
    [1, 1],
    [28, 1],
    [29, 0],
  ])('with an event %i days before the date has a dayCount of %i', (daysAgo, expectedCount) => {
    expect(forecastEntries([buildPastCraving(daysAgo, '09:00')]).backtest.dayCount).toBe(
      expectedCount,
    );
  });

  test('includes slips and SOS starts', () => {
    const records = buildInsightRecords({
      logEntries: [buildSlip({ at: getPastTimestamp(2, '09:00') })],
      sosSessions: [
        buildSosSession({ startedAt: getPastTimestamp(1, '09:00'), outcome: 'abandoned' }),
      ],
    });

    expect(forecastCravings(records, FRIDAY).backtest.dayCount).toBe(2);
  });

  test('restarts at routineChangedAt', () => {
    const records = buildInsightRecords({
      logEntries: buildDailyCravings(20, '16:00'),
      routineChangedAt: getPastTimestamp(2, '12:00'),
    });

    expect(forecastCravings(records, FRIDAY).backtest.dayCount).toBe(2);
  });
});

describe('backtest', () => {
  test('starts on the fourth day', () => {
    expect(forecastEntries(buildDailyCravings(13, '16:00')).backtest).toEqual({
      dayCount: 13,
      eventCount: 10,
      hitCount: 10,
    });
  });

  test('equals a separate forecast for each tested day', () => {
    const dailyHours = fc.array(fc.integer({ min: 10, max: 17 }), { minLength: 8, maxLength: 20 });

    fc.assert(
      fc.property(dailyHours, hours => {
        const days = hours.map((hour, index) => ({ hour, daysAgo: hours.length - index }));
        const entries = days.map(({ hour, daysAgo }) => buildPastCraving(daysAgo, `${hour}:00`));
        const expectedHitCount = sumBy(days.slice(3), ({ hour, daysAgo }) =>
          Number(forecastEntries(entries, addDays(FRIDAY, -daysAgo)).hours.includes(hour)),
        );

        expect(forecastEntries(entries).backtest.hitCount).toBe(expectedHitCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each`
    dayCount | eventCount | hitCount | activeHourCount | expected
    ${6}     | ${10}      | ${10}    | ${12}           | ${false}
    ${7}     | ${9}       | ${9}     | ${12}           | ${false}
    ${7}     | ${10}      | ${6}     | ${12}           | ${true}
    ${7}     | ${48}      | ${18}    | ${3}            | ${true}
    ${7}     | ${48}      | ${17}    | ${3}            | ${false}
    ${7}     | ${48}      | ${15}    | ${24}           | ${true}
    ${7}     | ${48}      | ${14}    | ${24}           | ${false}
  `(
    'significance is $expected for $hitCount of $eventCount in $dayCount days and $activeHourCount active hours',
    ({ activeHourCount, expected, ...backtest }) => {
      expect(isBacktestSignificant(backtest, activeHourCount)).toBe(expected);
    },
  );
});

describe('periods', () => {
  test('are empty until the backtest supports the forecast', () => {
    expect(forecastEntries(buildDailyCravings(12, '16:00')).periods).toEqual([]);
  });

  test('merge consecutive hours and name their usual trigger', () => {
    expect(
      forecastEntries(buildDailyCravings(13, '16:00', { triggerIds: ['coffee'] })).periods,
    ).toEqual([{ startHour: 15, endHour: 18, triggerId: 'coffee' }]);
  });

  test.each([
    [1, null],
    [2, 'coffee'],
  ])('with %i tagged events have the triggerId %p', (taggedCount, expected) => {
    const { periods } = forecastEntries([
      ...buildDailyCravings(13, '16:00'),
      ...buildDailyCravings(taggedCount, '16:30', { triggerIds: ['coffee'] }),
    ]);

    expect(periods[0].triggerId).toBe(expected);
  });

  test('end at midnight', () => {
    expect(forecastEntries(buildDailyCravings(13, '23:00')).periods).toEqual([
      { startHour: 0, endHour: 1, triggerId: null },
      { startHour: 22, endHour: 24, triggerId: null },
    ]);
  });
});

test('an entry on the target date reuses the memoized forecast', () => {
  const entries = buildDailyCravings(13, '16:00');
  const forecast = forecastEntries(entries);

  expect(forecastEntries([...entries, buildPastCraving(0, '09:00')])).toBe(forecast);
});

test.each([
  ['17:59', false],
  ['18:00', true],
])('at %s, with a period that ends at 18:00, isTomorrow is %s', (time, expected) => {
  const records = buildInsightRecords({ logEntries: buildDailyCravings(13, '16:00') });

  expect(getUpcomingForecast(records, toEpochHour(getPastTimestamp(0, time))).isTomorrow).toBe(
    expected,
  );
});

test('a logged craving and its session count in both of their hours', () => {
  const records = buildInsightRecords({
    logEntries: buildDailyCravings(4, '15:58'),
    sosSessions: [buildSosSession({ startedAt: getPastTimestamp(1, '16:02') })],
  });

  expect(forecastCravings(records, FRIDAY).backtest.eventCount).toBe(2);
});
