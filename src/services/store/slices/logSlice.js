import {
  findItemRecords,
  getItemDeletionChanges,
  getItemRestorationChanges,
} from '../../../shared/domain/log/logDeletion';
import {
  createLogEntry,
  editLogEntry,
  findLogEntry,
  upsertLogEntry,
} from '../../../shared/domain/log/logEntries';

/** Returns all log entries, oldest first. */
export const selectLogEntries = state => state.records.logEntries;

export function createLogSlice({ getState, services, updateRecords }) {
  return {
    /** The result carries the `id` of the new entry. */
    async addLogEntry(fields) {
      const id = services.generateId();
      const result = await updateRecords(({ logEntries }, now) => ({
        logEntries: upsertLogEntry(logEntries, createLogEntry({ ...fields, id }, now)),
      }));
      return { ...result, id };
    },

    updateLogEntry: (id, changes) =>
      updateRecords(({ logEntries }, now) => {
        const entry = findLogEntry(logEntries, id);
        return { logEntries: upsertLogEntry(logEntries, editLogEntry(entry, changes, now)) };
      }),

    /** Deletes the entry and the SOS session with `id`. The result carries the `deletedRecords`. */
    async deleteLogItem(id) {
      const deletedRecords = findItemRecords(getState().records, id);
      const result = await updateRecords(records =>
        getItemDeletionChanges(records, deletedRecords),
      );
      return { ...result, deletedRecords };
    },

    /** Undoes `deleteLogItem`. */
    restoreLogItem: deletedRecords =>
      updateRecords(records => getItemRestorationChanges(records, deletedRecords)),
  };
}
