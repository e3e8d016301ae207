import { formatElapsedTime } from './elapsedTime';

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
