import { createSelector } from 'reselect';

import { BUILT_IN_TRIGGERS } from '../../../shared/content/triggers';
import {
  findKnownTrigger,
  getTriggerAdditionChanges,
  listTriggers,
} from '../../../shared/domain/log/triggers';
import { updateById } from '../../../shared/utils/arrays';
import { selectLogEntries } from './logSlice';
import { selectNicotineType } from './profileSlice';

export const selectCustomTriggers = state => state.records.customTriggers;

export const selectActiveCustomTriggers = createSelector([selectCustomTriggers], customTriggers =>
  customTriggers.filter(trigger => !trigger.isArchived),
);

export const selectTriggers = createSelector(
  [selectNicotineType, selectCustomTriggers, selectLogEntries],
  (nicotineType, customTriggers, logEntries) =>
    listTriggers({ nicotineType, customTriggers, logEntries }),
);

/** Returns labels by trigger ID, including archived triggers and those of other nicotine types. */
export const selectTriggerLabels = createSelector([selectCustomTriggers], customTriggers =>
  Object.fromEntries([...BUILT_IN_TRIGGERS, ...customTriggers].map(({ id, label }) => [id, label])),
);

export function createTriggerSlice({ getState, services, updateRecords }) {
  function updateTrigger(id, fields) {
    return updateRecords(({ customTriggers }) => ({
      customTriggers: updateById(customTriggers, id, fields),
    }));
  }

  return {
    /**
     * The result carries the `id` of the new trigger, or of an existing one with `label`, which is
     * restored if it was archived.
     */
    async addCustomTrigger(label) {
      const trigger = { id: services.generateId(), label };
      const result = await updateRecords(records => getTriggerAdditionChanges(records, trigger));
      return { ...result, id: findKnownTrigger(getState().records, label)?.id };
    },

    renameCustomTrigger: (id, label) => updateTrigger(id, { label }),
    archiveCustomTrigger: id => updateTrigger(id, { isArchived: true }),
    restoreCustomTrigger: id => updateTrigger(id, { isArchived: false }),
  };
}
