import { createDateFormatters } from './dateFormatters';

const usFormatters = createDateFormatters({ countryCode: 'US', uses24HourClock: false });
const britishFormatters = createDateFormatters({ countryCode: 'GB', uses24HourClock: true });

test('formatDate uses the regional field order', () => {
  expect(britishFormatters.formatDate('2027-01-08', 'short')).toBe('8\u00A0Jan');
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-11', 'Monday, January\u00A011'],
  ['2025-03-03', 'March\u00A03, 2025'],
])('formatRelativeDate formats %s as "%s"', (date, expected) => {
  expect(usFormatters.formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

test.each([
  ['00:05', '12:05\u00A0am'],
  ['12:00', '12:00\u00A0pm'],
  ['22:40', '10:40\u00A0pm'],
])('formatTime formats %s as "%s" on a 12-hour clock', (time, expected) => {
  expect(usFormatters.formatTime(time)).toBe(expected);
});

test('formatHour omits minutes on a 12-hour clock', () => {
  expect(usFormatters.formatHour(15)).toBe('3\u00A0pm');
});

test('formatHour wraps hour 24 on a 24-hour clock', () => {
  expect(britishFormatters.formatHour(24)).toBe('00:00');
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-11', 'Jan\u00A011'],
  ['2025-03-03', 'Mar\u00A03, 2025'],
])('formatShortDate formats %s as "%s"', (date, expected) => {
  expect(usFormatters.formatShortDate(date, '2027-01-08')).toBe(expected);
});

test('formatInlineDate writes a relative day in lowercase', () => {
  expect(usFormatters.formatInlineDate('2027-01-09', '2027-01-08')).toBe('tomorrow');
});
