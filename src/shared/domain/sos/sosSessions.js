import { upsertSorted } from '../../utils/arrays';
import { getUtcOffsetMinutes, MS_PER_MINUTE } from '../../utils/calendar';
import { createLogEntry, upsertLogEntry } from '../log/logEntries';
import { convertToProfileUnit, getSlipUnit } from '../profile/units';
import { getActiveTaperPlan } from '../taper';
import { getDoseChanges } from '../taperDoses';
import { isSessionCompleted } from './sosOutcomes';
import { getTotalDurationMs } from './sosTimeline';

// The time in which a link returns to the outcome screen instead of starting another session.
const RESUME_GRACE_MS = 5 * MS_PER_MINUTE;

/** Returns the `{ amount, unit }` that a slipped session records. */
export function getDefaultUsage(profile) {
  return { amount: 1, unit: getSlipUnit(profile) };
}

/** A session is 'abandoned' until it has another outcome, so a terminated app needs no cleanup. */
export function createSosSession({ id, protocolId, source }, now) {
  return {
    id,
    protocolId,
    startedAt: now,
    endedAt: null,
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    before: null,
    after: null,
    triggerIds: [],
    outcome: 'abandoned',
    source,
  };
}

/** True while the steps of `session` run, and for RESUME_GRACE_MS after them. */
export function isSessionResumable({ session, protocol }, now) {
  const stepsEndAt = session.startedAt + getTotalDurationMs(protocol.steps);
  return session.endedAt === null && now < stepsEndAt + RESUME_GRACE_MS;
}

/** Returns the latest session if it is resumable. */
export function findResumableSession({ sosSessions, protocols }, now) {
  const session = sosSessions.at(-1);
  const protocol = protocols.find(({ id }) => id === session?.protocolId);
  return protocol !== undefined && isSessionResumable({ session, protocol }, now)
    ? session
    : undefined;
}

export function upsertSosSession(sosSessions, session) {
  return upsertSorted(sosSessions, session, 'startedAt');
}

/**
 * Returns the record changes for the use in a slipped `session`: a dose during a taper, and from
 * `quitAt` a slip entry with the session's ID.
 */
function getSlipChanges(records, session, now) {
  const { profile, logEntries } = records;
  if (profile === null) {
    return {};
  }
  const usage = getDefaultUsage(profile);
  const plan = getActiveTaperPlan(records);
  if (plan !== null) {
    const amount = plan.unit === usage.unit ? usage.amount : convertToProfileUnit(usage, profile);
    return getDoseChanges(records, amount, now);
  }
  if (now < profile.quitAt) {
    return {};
  }
  const fields = { id: session.id, kind: 'slip', ...usage, triggerIds: session.triggerIds };
  return { logEntries: upsertLogEntry(logEntries, createLogEntry(fields, now)) };
}

/** Returns the record changes that end `session`, or null if it has already passed or slipped. */
export function getSessionEndChanges(records, session, now) {
  const storedSession = records.sosSessions.findLast(({ id }) => id === session.id);
  if (storedSession !== undefined && isSessionCompleted(storedSession)) {
    return null;
  }
  return {
    sosSessions: upsertSosSession(records.sosSessions, { ...session, endedAt: now }),
    ...(session.outcome === 'slipped' && getSlipChanges(records, session, now)),
  };
}
