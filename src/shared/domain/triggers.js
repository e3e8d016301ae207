import { BUILT_IN_TRIGGERS } from '../content/triggers';
import { NICOTINE_TYPES } from './units';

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
