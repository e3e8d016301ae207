import { weakMapMemoize } from 'reselect';

import { convertEpochDayToDate, toEpochDay } from '../../utils/calendar';
import { isSessionCompleted } from '../sos/sosOutcomes';
import { findLogEntry } from './logEntries';
import { listSlips } from './slips';

// A log item is a LogEntry, an SOS session (kind 'sos') or a taper day's total (kind 'dose').
// The conversions are memoized, so an unchanged record keeps its item.

const toSessionItem = weakMapMemoize(session => ({
  ...session,
  kind: 'sos',
  at: session.startedAt,
  intensity: session.before,
}));

const toDoseItem = weakMapMemoize(taperDay => ({ ...taperDay, kind: 'dose', id: taperDay.date }));

/**
 * Returns the `records` that match `isListed` by their own local date, newest first. The scan stops
 * once `dayCount` dates are complete, so its cost does not grow with older records.
 */
function groupNewestRecords({ records, timestampKey, isListed, dayCount }) {
  const recordsByEpochDay = new Map();
  let oldestEpochDay = -Infinity;

  for (let index = records.length - 1; index >= 0; index -= 1) {
    const record = records[index];
    // A local date is at most one day ahead of the UTC date.
    if (toEpochDay(record[timestampKey], 0) + 1 < oldestEpochDay) {
      break;
    }
    if (!isListed(record)) {
      continue;
    }
    const epochDay = toEpochDay(record[timestampKey], record.utcOffsetMinutes);
    if (!recordsByEpochDay.has(epochDay)) {
      recordsByEpochDay.set(epochDay, []);
      if (recordsByEpochDay.size === dayCount) {
        oldestEpochDay = Math.min(...recordsByEpochDay.keys());
      }
    }
    recordsByEpochDay.get(epochDay).push(record);
  }
  return Object.fromEntries(
    Array.from(recordsByEpochDay, ([epochDay, group]) => [convertEpochDayToDate(epochDay), group]),
  );
}

/** A slipped session that has a slip entry is listed as that entry only. */
function isSessionListed(session, logEntries) {
  return session.outcome === 'slipped'
    ? findLogEntry(listSlips(logEntries), session.id) === undefined
    : isSessionCompleted(session);
}

/**
 * Returns the newest `dayCount` days that have a log item of `kind` (null for any kind), each as
 * `{ date, items }`, newest first. An SOS session counts as a craving, and a day's dose total
 * precedes its other items. `taperDays` are items of `listTaperDays`.
 */
export function listLogDays({ logEntries, sosSessions, taperDays, kind, dayCount }) {
  const entriesByDate = groupNewestRecords({
    records: logEntries,
    timestampKey: 'at',
    isListed: entry => kind === null || entry.kind === kind,
    dayCount,
  });
  const sessionsByDate = groupNewestRecords({
    records: kind === null || kind === 'craving' ? sosSessions : [],
    timestampKey: 'startedAt',
    isListed: session => isSessionListed(session, logEntries),
    dayCount,
  });
  const doseDays = kind === null ? taperDays.filter(day => day.actual !== null) : [];
  const doseDaysByDate = Object.fromEntries(doseDays.map(day => [day.date, [day]]));

  function listItems(date) {
    const timedItems = [
      ...(entriesByDate[date] ?? []),
      ...(sessionsByDate[date] ?? []).map(toSessionItem),
    ].sort((first, second) => second.at - first.at);
    return [...(doseDaysByDate[date] ?? []).map(toDoseItem), ...timedItems];
  }

  return Object.keys({ ...entriesByDate, ...sessionsByDate, ...doseDaysByDate })
    .sort()
    .reverse()
    .slice(0, dayCount)
    .map(date => ({ date, items: listItems(date) }));
}
