import { upsertSorted } from './arrays';
import { getUtcOffsetMinutes } from './calendar';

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

/** Applies `changes` to `entry`. The entry keeps its UTC offset unless `changes.at` moves it. */
export function editLogEntry(entry, { at = entry.at, ...changes }, now) {
  const editedEntry = { ...entry, ...changes };
  return at === entry.at ? editedEntry : createLogEntry({ ...editedEntry, at }, now);
}

export function upsertLogEntry(logEntries, entry) {
  return upsertSorted(logEntries, entry, 'at');
}
