import { createSelector } from 'reselect';

import { BUILT_IN_TRIGGERS } from '../../shared/content/triggers';
import {
  findTriggerByLabel,
  listTriggers,
  sortTriggersByUsage,
} from '../../shared/domain/triggers';
import { selectLogEntries } from './logSlice';
import { selectNicotineType } from './profileSlice';

const RECENT_ENTRY_COUNT = 100;

export const selectCustomTriggers = state => state.records.customTriggers;

/** Returns the triggers on offer, those of the most recent entries first. */
export const selectTriggers = createSelector(
  [selectNicotineType, selectCustomTriggers, selectLogEntries],
  (nicotineType, customTriggers, logEntries) =>
    sortTriggersByUsage(
      listTriggers({ nicotineType, customTriggers }),
      logEntries.slice(-RECENT_ENTRY_COUNT),
    ),
);

/** Returns labels by trigger ID, including archived triggers and those of other nicotine types. */
export const selectTriggerLabels = createSelector([selectCustomTriggers], customTriggers =>
  Object.fromEntries([...BUILT_IN_TRIGGERS, ...customTriggers].map(({ id, label }) => [id, label])),
);

export function createTriggerSlice({ services, updateRecords }) {
  return {
    /** The result carries the `id` of the new trigger, or of an existing one with `label`. */
    async addCustomTrigger(label) {
      let id;
      const result = await updateRecords(({ profile, customTriggers }) => {
        const nicotineType = profile?.nicotineType ?? null;
        const existing = findTriggerByLabel(listTriggers({ nicotineType, customTriggers }), label);
        id = existing?.id ?? services.generateId();
        return existing
          ? null
          : { customTriggers: [...customTriggers, { id, label, isArchived: false }] };
      });
      return { ...result, id };
    },
  };
}
