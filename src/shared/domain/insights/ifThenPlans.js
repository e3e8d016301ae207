import { MS_PER_HOUR } from '../../utils/calendar';
import { listRecordedEvents, sliceRecordsFrom } from './cravingEvents';

const EPISODE_DURATION_MS = MS_PER_HOUR;

/** A changed trigger or action restarts the result, which described the previous plan. */
export function editIfThenPlan(plan, { triggerId, action }, now) {
  const isUnchanged = triggerId === plan.triggerId && action === plan.action;
  return isUnchanged ? plan : { ...plan, triggerId, action, effectiveAt: now };
}

/**
 * Counts the episodes of the trigger of `plan` since `plan.effectiveAt`. An episode starts with a
 * craving event that names the trigger, lasts EPISODE_DURATION_MS, and passes unless it contains a
 * slip with any trigger. An abandoned SOS session has no known outcome and starts none.
 */
export function calculateIfThenPlanResult(records, plan) {
  const hasTrigger = ({ triggerIds }) => triggerIds.includes(plan.triggerId);
  const { logEntries, sosSessions } = sliceRecordsFrom(records, plan.effectiveAt);
  const events = listRecordedEvents({
    logEntries: logEntries.filter(entry => entry.kind === 'slip' || hasTrigger(entry)),
    sosSessions: sosSessions.filter(
      session =>
        session.outcome === 'slipped' || (session.outcome === 'passed' && hasTrigger(session)),
    ),
  });
  const slips = events.filter(event => event.outcome === 'slipped');
  const result = { passedCount: 0, totalCount: 0 };
  let episodeEndsAt = -Infinity;
  let slipIndex = 0;

  for (const { at } of events.filter(hasTrigger)) {
    if (at > episodeEndsAt) {
      episodeEndsAt = at + EPISODE_DURATION_MS;
      while (slipIndex < slips.length && slips[slipIndex].at < at) {
        slipIndex += 1;
      }
      const nextSlipAt = slips[slipIndex]?.at ?? Infinity;
      result.totalCount += 1;
      result.passedCount += nextSlipAt > episodeEndsAt ? 1 : 0;
    }
  }
  return result;
}

/**
 * Lists the plans to show during `protocol`, newest first: those for its triggers, then those for
 * `customTriggers`, which no protocol lists.
 */
export function listPlansForProtocol({ ifThenPlans, customTriggers }, protocol) {
  const listPlans = triggerIds =>
    ifThenPlans.filter(plan => triggerIds.includes(plan.triggerId)).reverse();
  return [...listPlans(protocol.triggerIds), ...listPlans(customTriggers.map(({ id }) => id))];
}
