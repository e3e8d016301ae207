import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../utils/calendar';
import {
  formatCountdown,
  formatDuration,
  formatElapsedTime,
  formatRemainingTime,
} from './durations';
import { createNumberFormatters } from './numberFormatters';

test.each([
  [-1, '0 min'],
  [5.9, '5 min'],
  [120, '2 h'],
  [160, '2 h 40 min'],
  [1440, '1 d'],
  [4570, '3 d 4 h'],
])('formatDuration formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * MS_PER_MINUTE)).toBe(expected);
});

test.each([
  [160_001, '2:41'],
  [1, '0:01'],
  [0, '0:00'],
])('formatCountdown formats %d ms as "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [-5000, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 min ago'],
  [3_599_999, '59 min ago'],
  [7_199_999, '1 h ago'],
  [300_000_000, '3 d ago'],
])('formatElapsedTime(%d) is "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

test.each([
  { remainingMs: MS_PER_SECOND, expected: '1 min' },
  { remainingMs: 28 * MS_PER_HOUR, expected: '1 d 4 h' },
  { remainingMs: 2 * MS_PER_DAY - MS_PER_SECOND, expected: '2 days' },
  { remainingMs: 2.7 * MS_PER_DAY, expected: '3 days' },
  { remainingMs: 1824 * MS_PER_DAY, expected: '1,824 days' },
])('formatRemainingTime formats $remainingMs ms as "$expected"', ({ remainingMs, expected }) => {
  const formatters = createNumberFormatters({ languageTag: 'en-US' });

  expect(formatRemainingTime(remainingMs, formatters)).toBe(expected);
});
