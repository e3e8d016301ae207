import { exportBackup } from '../../src/services/backup/backupFiles';
import { readStoredRecords } from '../../test/support/storedRecords';
import { saveClockOffset } from './clockOffset';
import { updateDeviceState } from './deviceState';
import { scaleFonts } from './scaleFonts';

/** Returns the commands behind the desktop controls, the screenshots and the browser tests. */
export function createPreviewControls(services) {
  function runInBackground(applyChange) {
    services.appState.setState('background');
    applyChange();
    services.appState.setState('active');
  }

  return {
    services,
    scaleFonts,
    failWrites: () => services.storage.failCalls(['setMany']),
    advanceClock(durationMs) {
      runInBackground(() => services.clock.advanceTime(durationMs));
      saveClockOffset(services.clock);
    },
    /** Stores `text` as the raw value of `key` and restarts the app. */
    async overwriteStoredValue(key, text) {
      await services.storage.setMany({ [key]: text });
      location.reload();
    },
    async downloadBackup() {
      await exportBackup(services, await readStoredRecords(services.storage));
    },
    setOnline(isOnline) {
      services.beaconClient.setOnline(isOnline);
      services.billing.setOnline(isOnline);
      updateDeviceState({ isOnline });
    },
    setPurchases(purchases) {
      services.billing.setPurchases(purchases);
      services.billing.emitPurchasesChanged();
    },
    setNotificationPermission(status) {
      runInBackground(() => services.pushGateway.setPermissionStatus(status));
    },
  };
}
