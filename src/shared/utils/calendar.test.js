import {
  addDays,
  countDaysBetween,
  getStartOfDate,
  getUtcOffsetMinutes,
  toLocalDate,
  toLocalTime,
} from './calendar';

const TIMESTAMP = Date.parse('2027-01-09T03:30:00Z');

test.each([
  ['America/New_York', -300],
  ['Asia/Kolkata', 330],
  ['UTC', 0],
])('getUtcOffsetMinutes in %s returns %d', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getUtcOffsetMinutes(TIMESTAMP)).toBe(expected);
});

test('toLocalDate uses the device time zone by default', () => {
  expect(toLocalDate(TIMESTAMP)).toBe('2027-01-08');
});

test('toLocalTime uses a stored offset after a time zone change', () => {
  setTimeZone('Asia/Tokyo');

  expect(toLocalTime(TIMESTAMP, -300)).toBe('22:30');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween counts whole dates across a clock change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('getStartOfDate returns 01:00 on a date whose midnight is skipped', () => {
  setTimeZone('America/Santiago');

  expect(toLocalTime(getStartOfDate('2026-09-06'))).toBe('01:00');
});
