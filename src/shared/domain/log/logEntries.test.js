import { buildCraving } from '../../../../test/factories/logEntries';
import { NOW } from '../../../../test/factories/time';
import { editLogEntry } from './logEntries';

const SUMMER_TIMESTAMP = Date.parse('2026-07-01T12:00Z');

test('editLogEntry gives a moved entry the device offset at its new time', () => {
  const entry = buildCraving({ utcOffsetMinutes: -300 });

  expect(editLogEntry(entry, { at: SUMMER_TIMESTAMP }, NOW).utcOffsetMinutes).toBe(-240);
});

test('editLogEntry keeps the offset of a moved entry from another time zone', () => {
  const entry = buildCraving({ utcOffsetMinutes: 540 });

  expect(editLogEntry(entry, { at: SUMMER_TIMESTAMP }, NOW).utcOffsetMinutes).toBe(540);
});
