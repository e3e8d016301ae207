import { BUILT_IN_TRIGGERS } from '../../content/triggers';
import { updateById } from '../../utils/arrays';
import { NICOTINE_TYPES } from '../profile/units';

/** Lists the triggers on offer. A null `nicotineType` selects those that apply to every type. */
export function listTriggers({ nicotineType, customTriggers }) {
  const requiredTypes = nicotineType === null ? NICOTINE_TYPES : [nicotineType];
  return [
    ...BUILT_IN_TRIGGERS.filter(trigger =>
      requiredTypes.every(type => trigger.nicotineTypes.includes(type)),
    ),
    ...customTriggers.filter(trigger => !trigger.isArchived),
  ];
}

export function findTriggerByLabel(triggers, label) {
  return triggers.find(trigger => trigger.label.toLowerCase() === label.toLowerCase());
}

/** Finds the trigger with `label` among those on offer, and then among the archived ones. */
export function findKnownTrigger({ profile, customTriggers }, label) {
  const nicotineType = profile?.nicotineType ?? null;
  const triggers = [...listTriggers({ nicotineType, customTriggers }), ...customTriggers];
  return findTriggerByLabel(triggers, label);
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

/** Returns `{ triggerId, count }` for the `triggerIds` of `events`, most frequent first. */
export function countTriggers(events) {
  const countsById = new Map();
  for (const { triggerIds } of events) {
    for (const triggerId of triggerIds) {
      countsById.set(triggerId, (countsById.get(triggerId) ?? 0) + 1);
    }
  }
  return Array.from(countsById, ([triggerId, count]) => ({ triggerId, count })).sort(
    (first, second) => second.count - first.count,
  );
}

/** Orders `triggers` by how many of `events` name them. Ties keep their order. */
export function sortTriggersByUsage(triggers, events) {
  const countsById = new Map(
    countTriggers(events).map(({ triggerId, count }) => [triggerId, count]),
  );
  const getCount = trigger => countsById.get(trigger.id) ?? 0;
  return [...triggers].sort((first, second) => getCount(second) - getCount(first));
}
