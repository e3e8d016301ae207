import { convertEpochDayToDate, toEpochDay } from './calendar';

/**
 * Returns the newest `dayCount` days that have an entry of `kind` (null for any kind), each as
 * `{ date, entries }`. Days and entries are newest first, and an entry's date follows its own UTC
 * offset. The scan stops at the end of those days, so its cost does not grow with older entries.
 */
export function listLogDays({ logEntries, kind, dayCount }) {
  const entriesByEpochDay = new Map();
  let oldestEpochDay = -Infinity;

  for (let index = logEntries.length - 1; index >= 0; index -= 1) {
    const entry = logEntries[index];
    // A local date is at most one day ahead of the UTC date.
    if (toEpochDay(entry.at, 0) + 1 < oldestEpochDay) {
      break;
    }
    if (kind !== null && entry.kind !== kind) {
      continue;
    }
    const epochDay = toEpochDay(entry.at, entry.utcOffsetMinutes);
    if (!entriesByEpochDay.has(epochDay)) {
      entriesByEpochDay.set(epochDay, []);
      if (entriesByEpochDay.size === dayCount) {
        oldestEpochDay = Math.min(...entriesByEpochDay.keys());
      }
    }
    entriesByEpochDay.get(epochDay).push(entry);
  }

  return [...entriesByEpochDay]
    .sort(([firstEpochDay], [secondEpochDay]) => secondEpochDay - firstEpochDay)
    .slice(0, dayCount)
    .map(([epochDay, entries]) => ({ date: convertEpochDayToDate(epochDay), entries }));
}
