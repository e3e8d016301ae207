import { removeById } from '../../shared/domain/arrays';
import {
  createLogEntry,
  editLogEntry,
  findLogEntry,
  upsertLogEntry,
} from '../../shared/domain/logEntries';

/** Returns all log entries, oldest first. */
export const selectLogEntries = state => state.records.logEntries;

export function createLogSlice({ services, updateRecords }) {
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

    deleteLogEntry: id =>
      updateRecords(({ logEntries }) => ({ logEntries: removeById(logEntries, id) })),

    /** Undoes `deleteLogEntry`. */
    restoreLogEntry: entry =>
      updateRecords(({ logEntries }) => ({ logEntries: upsertLogEntry(logEntries, entry) })),
  };
}
