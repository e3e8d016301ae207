import { BUILT_IN_TRIGGERS } from '../../content/triggers';

const UNKNOWN_TRIGGER_LABEL = 'Unknown trigger';

function listUnknownTriggerIds({ logEntries, sosSessions, ifThenPlans, customTriggers }) {
  const knownIds = new Set([...BUILT_IN_TRIGGERS, ...customTriggers].map(trigger => trigger.id));
  const referencedIds = new Set(ifThenPlans.map(plan => plan.triggerId));
  const addReferencedId = id => referencedIds.add(id);
  logEntries.forEach(entry => entry.triggerIds.forEach(addReferencedId));
  sosSessions.forEach(session => session.triggerIds.forEach(addReferencedId));
  return [...referencedIds].filter(id => !knownIds.has(id));
}

/** Sorts the prices and taper days, and adds an archived trigger for each unknown trigger ID. */
export function repairRecords(records) {
  const { profile, taperDays, customTriggers } = records;
  const prices = [...profile.prices].sort(
    (first, second) => first.effectiveAt - second.effectiveAt,
  );
  const unknownTriggers = listUnknownTriggerIds(records).map(id => ({
    id,
    label: UNKNOWN_TRIGGER_LABEL,
    isArchived: true,
  }));
  return {
    ...records,
    profile: { ...profile, prices },
    taperDays: [...taperDays].sort(
      (first, second) => Date.parse(first.date) - Date.parse(second.date),
    ),
    customTriggers: [...customTriggers, ...unknownTriggers],
  };
}
