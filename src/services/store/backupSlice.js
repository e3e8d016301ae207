import { DEFAULT_RECORDS, RECORD_TYPES } from '../../shared/domain/records/recordTypes';

function pickDeviceOnlyRecords(records) {
  return Object.fromEntries(
    Object.entries(records).filter(([name]) => RECORD_TYPES[name].isDeviceOnly),
  );
}

/** Both actions also end a failed load, and both keep the `isDeviceOnly` records. */
export function createBackupSlice({ replaceRecords }) {
  function replaceUserRecords(nextRecords) {
    return replaceRecords(records => ({ ...nextRecords, ...pickDeviceOnlyRecords(records) }));
  }

  return {
    /** `backup` comes from `parseBackup`. */
    restoreBackup: backup => replaceUserRecords(backup.records),

    resetRecords: () => replaceUserRecords(DEFAULT_RECORDS),
  };
}
