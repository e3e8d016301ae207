import { findLowerBound } from '../../utils/arrays';
import {
  convertEpochHourToDay,
  HOURS_PER_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
  toEpochHour,
} from '../../utils/calendar';

// A craving event is a logged craving, a slip or an SOS session, as
// `{ at, epochHour, epochDay, hour, intensity, triggerIds, outcome, sessionStartedAt }`. Its calendar
// fields follow the record's own UTC offset. `outcome` is that of a session, or null for a logged
// craving. `sessionStartedAt` is null without a session.

const MERGE_WINDOW_MS = 10 * MS_PER_MINUTE;

/** `record` is a log entry or a session. `session` is the one that the event belongs to, if any. */
function createEvent(record, outcome, session) {
  const at = record.at ?? record.startedAt;
  const epochHour = toEpochHour(at, record.utcOffsetMinutes);
  return {
    at,
    epochHour,
    epochDay: convertEpochHourToDay(epochHour),
    hour: epochHour % HOURS_PER_DAY,
    intensity: session ? session.before : record.intensity,
    triggerIds: record.triggerIds,
    outcome,
    sessionStartedAt: session ? session.startedAt : null,
  };
}

function isSessionRestarted(session, nextSession) {
  return (
    session.outcome === 'abandoned' &&
    nextSession !== undefined &&
    nextSession.startedAt - session.startedAt <= MERGE_WINDOW_MS
  );
}

/**
 * Lists the events as recorded, oldest first. A slipped session and its slip entry share an ID and
 * are one event, and so are an abandoned session and the one that replaces it.
 */
export function listRecordedEvents({ logEntries, sosSessions }) {
  const unpairedSessionsById = new Map(
    sosSessions
      .filter((session, index) => !isSessionRestarted(session, sosSessions[index + 1]))
      .map(session => [session.id, session]),
  );
  const events = [];

  for (const entry of logEntries) {
    if (entry.kind === 'craving') {
      events.push(createEvent(entry, null));
    } else if (entry.kind === 'slip') {
      events.push(createEvent(entry, 'slipped', unpairedSessionsById.get(entry.id)));
      unpairedSessionsById.delete(entry.id);
    }
  }
  for (const session of unpairedSessionsById.values()) {
    events.push(createEvent(session, session.outcome, session));
  }
  return events.sort((first, second) => first.at - second.at);
}

function isLoggedForSession(event, sessionEvent) {
  return (
    event.outcome === null &&
    sessionEvent.sessionStartedAt !== null &&
    Math.abs(sessionEvent.sessionStartedAt - event.at) <= MERGE_WINDOW_MS
  );
}

function mergeEvents(first, second) {
  return {
    ...first,
    intensity: first.intensity ?? second.intensity,
    triggerIds: [...new Set([...first.triggerIds, ...second.triggerIds])],
    outcome: first.outcome ?? second.outcome,
    sessionStartedAt: first.sessionStartedAt ?? second.sessionStartedAt,
  };
}

/**
 * Lists one event for each craving, oldest first: `listRecordedEvents` with each session merged
 * with at most one craving that was logged within MERGE_WINDOW_MS of its start.
 */
export function listCravingEvents(records) {
  const events = [];
  let candidate = null;

  for (const event of listRecordedEvents(records)) {
    const isSameCraving =
      candidate !== null &&
      (isLoggedForSession(candidate, event) || isLoggedForSession(event, candidate));
    if (isSameCraving) {
      events[events.length - 1] = mergeEvents(candidate, event);
      candidate = null;
    } else {
      events.push(event);
      candidate = event;
    }
  }
  return events;
}

/** Returns the `logEntries` and `sosSessions` from `startTimestamp` without reading older ones. */
export function sliceRecordsFrom({ logEntries, sosSessions }, startTimestamp) {
  return {
    logEntries: logEntries.slice(findLowerBound(logEntries, 'at', startTimestamp)),
    sosSessions: sosSessions.slice(findLowerBound(sosSessions, 'startedAt', startTimestamp)),
  };
}

/**
 * Returns the `items` whose own date is in the inclusive range. That date is at most one day from
 * the UTC date, so only the items near an end of the range are converted.
 */
function sliceItemsByDay(items, timestampKey, firstEpochDay, lastEpochDay) {
  const startIndex = findLowerBound(items, timestampKey, (firstEpochDay - 1) * MS_PER_DAY);
  const interiorStart = (firstEpochDay + 1) * MS_PER_DAY;
  const interiorEnd = lastEpochDay * MS_PER_DAY;

  return items.slice(startIndex).filter(item => {
    const timestamp = item[timestampKey];
    if (timestamp >= interiorStart && timestamp < interiorEnd) {
      return true;
    }
    const epochDay = toEpochDay(timestamp, item.utcOffsetMinutes);
    return epochDay >= firstEpochDay && epochDay <= lastEpochDay;
  });
}

/** Returns the `logEntries` and `sosSessions` whose own date is in the inclusive range. */
export function sliceRecordsByDay({ logEntries, sosSessions }, firstEpochDay, lastEpochDay) {
  return {
    logEntries: sliceItemsByDay(logEntries, 'at', firstEpochDay, lastEpochDay),
    sosSessions: sliceItemsByDay(sosSessions, 'startedAt', firstEpochDay, lastEpochDay),
  };
}
