import { upsertSorted } from '../../utils/arrays';
import { getUtcOffsetMinutes } from '../../utils/calendar';
import { isFromOtherTimeZone } from './entryTime';

/** Builds a LogEntry from `fields`. `at` defaults to `now` and is never later than `now`. */
export function createLogEntry(fields, now) {
  const at = Math.min(fields.at ?? now, now);
  return {
    intensity: null,
    triggerIds: [],
    amount: null,
    unit: null,
    note: '',
    ...fields,
    at,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
  };
}

/**
 * Applies `changes` to `entry`. A changed `at` is never later than `now` and takes the device's UTC
 * offset at that time, unless the entry is from another time zone.
 */
export function editLogEntry(entry, { at = entry.at, ...changes }, now) {
  const editedEntry = { ...entry, ...changes };
  if (at === entry.at) {
    return editedEntry;
  }
  const movedEntry = createLogEntry({ ...editedEntry, at }, now);
  return isFromOtherTimeZone(entry)
    ? { ...movedEntry, utcOffsetMinutes: entry.utcOffsetMinutes }
    : movedEntry;
}

export function upsertLogEntry(logEntries, entry) {
  return upsertSorted(logEntries, entry, 'at');
}

/** Searches from the newest entry, the most likely to be opened. Returns undefined if `id` is absent. */
export function findLogEntry(logEntries, id) {
  return logEntries.findLast(entry => entry.id === id);
}
