import { MS_PER_HOUR } from '../../utils/calendar';
import { listRecordedEvents, sliceRecordsFrom } from './cravingEvents';

const EPISODE_DURATION_MS = MS_PER_HOUR;

/** A changed trigger or action restarts the result, which described the previous plan. */
export function editIfThenPlan(plan, { triggerId, action }, now) {
  const isUnchanged = triggerId === plan.triggerId && action === plan.action;
  return isUnchanged ? plan : { ...plan, triggerId, action, effectiveAt: now };
}

/** Lists the slips since `effectiveAt`, and the cravings and passed sessions with `triggerId`. */
function listPlanEvents(records, { triggerId, effectiveAt }) {
  const { logEntries, sosSessions } = sliceRecordsFrom(records, effectiveAt);
  return listRecordedEvents({
    logEntries: logEntries.filter(
      ({ kind, triggerIds }) => kind === 'slip' || triggerIds.includes(triggerId),
    ),
    sosSessions: sosSessions.filter(
      ({ outcome, triggerIds }) =>
        outcome === 'slipped' || (outcome === 'passed' && triggerIds.includes(triggerId)),
    ),
  });
}

/**
 * Counts the episodes of the trigger of `plan` since `plan.effectiveAt`. An episode starts with a
 * craving event that names the trigger, lasts EPISODE_DURATION_MS, and passes unless it contains a
 * slip with any trigger. An abandoned SOS session has no known outcome and starts none.
 */
export function calculateIfThenPlanResult(records, plan) {
  const events = listPlanEvents(records, plan);
  const slips = events.filter(event => event.outcome === 'slipped');
  const result = { passedCount: 0, totalCount: 0 };
  let episodeEndsAt = -Infinity;
  let slipIndex = 0;

  for (const { at, triggerIds } of events) {
    if (at > episodeEndsAt && triggerIds.includes(plan.triggerId)) {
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
 * Lists the plans to show during `protocol`, newest first: those for its triggers, then those for a
 * trigger that none of `protocols` lists, such as a custom one.
 */
export function listPlansForProtocol({ ifThenPlans, protocols }, protocol) {
  const listedTriggerIds = protocols.flatMap(({ triggerIds }) => triggerIds);
  const plans = [...ifThenPlans].reverse();
  return [
    ...plans.filter(plan => protocol.triggerIds.includes(plan.triggerId)),
    ...plans.filter(plan => !listedTriggerIds.includes(plan.triggerId)),
  ];
}
