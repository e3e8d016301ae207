import { convertDateToEpochDay } from '../../utils/calendar';
import {
  countEventsByHour,
  countEventsByWeekdayAndHour,
  findDailyPeak,
  findPeakPeriod,
  findWeekdayPeak,
} from './timeOfDay';

function findPeakOfHours(hours) {
  return findPeakPeriod(countEventsByHour(hours.map(hour => ({ hour }))));
}

test('a peak period can span midnight', () => {
  expect(findPeakOfHours([12, 12, 23, 0, 1])).toMatchObject({
    startHour: 23,
    endHour: 2,
    count: 3,
  });
});

test('a peak period omits its empty hours', () => {
  expect(findPeakOfHours([9, 9])).toMatchObject({ startHour: 9, endHour: 10 });
});

test('the peak period of no events is null', () => {
  expect(findPeakOfHours([])).toBeNull();
});

test('Sunday is the last weekday row', () => {
  const rows = countEventsByWeekdayAndHour([
    { epochDay: convertDateToEpochDay('2027-01-03'), hour: 20 },
  ]);

  expect(rows.map(row => row[20])).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test.each([
  [4, null],
  [5, { hours: [9], startHour: 9, endHour: 10, count: 5 }],
])('the daily peak of %i events is %j', (eventCount, expectedPeak) => {
  const hourlyCounts = countEventsByHour(Array(eventCount).fill({ hour: 9 }));

  expect(findDailyPeak(hourlyCounts)).toEqual(expectedPeak);
});

test.each([
  [[3], null],
  [[4, 3, 3, 3, 3, 3, 2], { count: 4, isDominant: true }],
  [[4, 3, 3, 3, 3, 3, 3], { count: 4, isDominant: false }],
])('the weekday peak of the counts %j is %j', (counts, expectedPeak) => {
  expect(findWeekdayPeak(counts.map(count => ({ count })))).toEqual(expectedPeak);
});
