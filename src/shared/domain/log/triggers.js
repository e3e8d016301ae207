import { BUILT_IN_TRIGGERS } from '../../content/triggers';
import { updateById } from '../../utils/arrays';
import { NICOTINE_TYPES } from '../profile/units';

const RECENT_ENTRY_COUNT = 100;

/** Returns a Map from each ID in the `triggerIds` of `events` to its count. */
export function countTriggersById(events) {
  const countsById = new Map();
  for (const { triggerIds } of events) {
    for (const triggerId of triggerIds) {
      countsById.set(triggerId, (countsById.get(triggerId) ?? 0) + 1);
    }
  }
  return countsById;
}

/** Returns `{ triggerId, count }` for the `triggerIds` of `events`, most frequent first. */
export function countTriggers(events) {
  return Array.from(countTriggersById(events), ([triggerId, count]) => ({ triggerId, count })).sort(
    (first, second) => second.count - first.count,
  );
}

export function findTriggerByLabel(triggers, label) {
  return triggers.find(trigger => trigger.label.toLowerCase() === label.toLowerCase());
}

/** A null `nicotineType` selects the triggers that apply to every type. */
export function listBuiltInTriggers(nicotineType) {
  const requiredTypes = nicotineType === null ? NICOTINE_TYPES : [nicotineType];
  return BUILT_IN_TRIGGERS.filter(trigger =>
    requiredTypes.every(type => trigger.nicotineTypes.includes(type)),
  );
}

/**
 * Lists the triggers on offer, the most used in the recent entries first. A label keeps its ID
 * across a change of nicotine type: a recently used built-in trigger stays on offer, and a custom
 * trigger replaces a built-in one with its label.
 */
export function listTriggers({ nicotineType, customTriggers, logEntries }) {
  const countsById = countTriggersById(logEntries.slice(-RECENT_ENTRY_COUNT));
  const getCount = trigger => countsById.get(trigger.id) ?? 0;
  const triggersOfType = listBuiltInTriggers(nicotineType);
  const activeCustomTriggers = customTriggers.filter(trigger => !trigger.isArchived);
  const isOffered = trigger =>
    (triggersOfType.includes(trigger) || countsById.has(trigger.id)) &&
    findTriggerByLabel(activeCustomTriggers, trigger.label) === undefined;

  return BUILT_IN_TRIGGERS.filter(isOffered)
    .concat(activeCustomTriggers)
    .sort((first, second) => getCount(second) - getCount(first));
}

/** Finds the trigger with `label` among those on offer, and then among the archived ones. */
export function findKnownTrigger({ profile, customTriggers, logEntries }, label) {
  const nicotineType = profile?.nicotineType ?? null;
  const offeredTriggers = listTriggers({ nicotineType, customTriggers, logEntries });
  return findTriggerByLabel([...offeredTriggers, ...customTriggers], label);
}

/** Returns the record changes that offer a trigger with `label`, or null if one is on offer. */
export function getTriggerAdditionChanges(records, { id, label }) {
  const { customTriggers } = records;
  const knownTrigger = findKnownTrigger(records, label);
  if (knownTrigger === undefined) {
    return { customTriggers: [...customTriggers, { id, label, isArchived: false }] };
  }
  return knownTrigger.isArchived
    ? { customTriggers: updateById(customTriggers, knownTrigger.id, { label, isArchived: false }) }
    : null;
}
