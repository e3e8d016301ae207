import { useState } from 'react';

import { pickBackup } from '../../../services/backup/backupFiles';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { useToast } from '../../../shared/components/Toast';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { RestoreSheet } from './RestoreSheet';

function hasReminders({ times, areMilestonesEnabled, areForecastWarningsEnabled }) {
  return times.length > 0 || areMilestonesEnabled || areForecastWarningsEnabled;
}

/**
 * `startRestore()` opens the file dialog. Render `restoreSheet` in the page: it summarizes the
 * backup and asks before replacing anything, or explains why the file was refused.
 */
export function useRestoreFlow() {
  const services = useServices();
  const restoreBackup = useAppStore(state => state.restoreBackup);
  const { requestPermissionIfUndetermined } = useNotificationPermission();
  const showToast = useToast();
  const [pickResult, setPickResult] = useState(null);

  // An open sheet stays open meanwhile: iOS dismisses a dialog along with the Modal beneath it.
  const [startRestore, isPicking] = useAsyncAction(async () => {
    const result = await pickBackup(services);
    if (result.reason !== 'cancelled') {
      setPickResult(result);
    }
  });

  const [confirmRestore, isRestoring] = useAsyncAction(async () => {
    const { backup } = pickResult;
    const { ok } = await restoreBackup(backup);
    if (!ok) {
      return;
    }
    setPickResult(null);
    showToast({ message: 'Backup restored.' });
    // A restore on a new phone skips onboarding, which is where the permission is requested.
    if (hasReminders(backup.records.reminderSettings)) {
      await requestPermissionIfUndetermined();
    }
  });

  return {
    startRestore,
    isPicking,
    restoreSheet: pickResult && (
      <RestoreSheet
        pickResult={pickResult}
        isLoading={isPicking || isRestoring}
        onRestore={confirmRestore}
        onPickAgain={startRestore}
        onCancel={() => setPickResult(null)}
      />
    ),
  };
}
