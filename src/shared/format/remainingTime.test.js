import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../domain/calendar';
import { createNumberFormatters } from './numberFormatters';
import { formatRemainingTime } from './remainingTime';

test.each([
  { remainingMs: MS_PER_SECOND, expected: '1 min' },
  { remainingMs: 28 * MS_PER_HOUR, expected: '1 d 4 h' },
  { remainingMs: 2.7 * MS_PER_DAY, expected: '3 days' },
  { remainingMs: 1824 * MS_PER_DAY, expected: '1,824 days' },
])('formats $remainingMs ms as "$expected"', ({ remainingMs, expected }) => {
  const formatters = createNumberFormatters({ languageTag: 'en-US' });

  expect(formatRemainingTime(remainingMs, formatters)).toBe(expected);
});
