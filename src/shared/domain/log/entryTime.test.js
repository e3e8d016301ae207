import { buildCraving } from '../../../../test/factories/logEntries';
import { resolveEditedTimestamp } from './entryTime';

test('keeps an unchanged time in the hour that repeats when daylight saving ends', () => {
  const entry = buildCraving({ at: Date.parse('2026-11-01T01:30:45-05:00') });

  const timestamp = resolveEditedTimestamp({ date: '2026-11-01', time: '01:30' }, entry);

  expect(timestamp).toBe(Date.parse('2026-11-01T01:30:45-05:00'));
});

test('uses the offset of the new date when the entry moves across a daylight saving change', () => {
  const entry = buildCraving({ at: Date.parse('2026-11-02T09:00-05:00') });

  const timestamp = resolveEditedTimestamp({ date: '2026-10-30', time: '09:00' }, entry);

  expect(timestamp).toBe(Date.parse('2026-10-30T09:00-04:00'));
});

test('uses the recorded offset for an entry from another time zone', () => {
  const entry = buildCraving({ at: Date.parse('2027-01-05T09:00+09:00'), utcOffsetMinutes: 540 });

  const timestamp = resolveEditedTimestamp({ date: '2027-01-05', time: '09:30' }, entry);

  expect(timestamp).toBe(Date.parse('2027-01-05T09:30+09:00'));
});
