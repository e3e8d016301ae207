import { DEFAULT_RECORDS, RECORD_TYPES } from '../../../shared/domain/records/recordTypes';
import { exportBackup, exportLog } from '../../backup/backupFiles';
import { selectLogEntries } from './logSlice';
import { selectTriggerLabels } from './triggerSlice';

function pickDeviceOnlyRecords(records) {
  return Object.fromEntries(
    Object.entries(records).filter(([name]) => RECORD_TYPES[name].isDeviceOnly),
  );
}

/** Ignores `isRegistered`, because a registration that timed out may have reached the server. */
function getRecordsAfterDeletion({ beaconDevice, anonIdsToUnregister }) {
  const currentAnonIds = beaconDevice === null ? [] : [beaconDevice.anonId];
  return { ...DEFAULT_RECORDS, anonIdsToUnregister: [...anonIdsToUnregister, ...currentAnonIds] };
}

/** `restoreBackup` and `deleteAllData` also end a failed load. */
export function createBackupSlice({ getState, services, replaceRecords, waitForRecords }) {
  async function exportWhenLoaded(exportState) {
    const isLoaded = await waitForRecords();
    return isLoaded ? exportState(getState()) : { ok: false, reason: 'readFailed' };
  }

  return {
    exportBackup: () => exportWhenLoaded(state => exportBackup(services, state.records)),

    exportLog: () =>
      exportWhenLoaded(state =>
        exportLog(services, selectLogEntries(state), selectTriggerLabels(state)),
      ),

    /** `backup` comes from `parseBackup`. The `isDeviceOnly` records keep their values. */
    restoreBackup: backup =>
      replaceRecords(records => ({ ...backup.records, ...pickDeviceOnlyRecords(records) })),

    /** Resolves without waiting for the Beacon server. */
    async deleteAllData() {
      const { resetBeaconState, unregisterDeletedDevices } = getState();
      const result = await replaceRecords(getRecordsAfterDeletion);
      if (result.ok) {
        resetBeaconState();
        unregisterDeletedDevices();
        await services.fileSystem.clearCache();
      }
      return result;
    },
  };
}
