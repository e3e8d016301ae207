import { MS_PER_MINUTE } from '../domain/calendar';
import { formatCountdown, formatDuration } from './durations';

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
