import { createStore } from 'zustand';

import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { createBackupSlice } from './backupSlice';
import { createPersistence } from './createPersistence';
import { createLogSlice } from './logSlice';
import { createProfileSlice } from './profileSlice';
import { createSettingsSlice } from './settingsSlice';
import { createSosSlice } from './sosSlice';
import { createTriggerSlice } from './triggerSlice';

export function createAppStore(services) {
  return createStore((setState, getState) => {
    const { loadRecords, reconcileRecords, updateRecords, replaceRecords } = createPersistence({
      getState,
      setState,
      services,
    });
    const sliceContext = { getState, setState, services, updateRecords, replaceRecords };

    return {
      /** Everything that is persisted; see RECORD_TYPES. */
      records: DEFAULT_RECORDS,
      /** 'pending', 'loaded', or the cause of failure: 'readFailed', 'unreadable', 'newerVersion'. */
      loadStatus: 'pending',
      /** True once the first load and the reconciliation after it have settled. */
      isHydrated: false,
      /** The error of the most recent failed write. */
      saveError: null,

      loadRecords,
      reconcileRecords,
      ...createBackupSlice(sliceContext),
      ...createProfileSlice(sliceContext),
      ...createSettingsSlice(sliceContext),
      ...createLogSlice(sliceContext),
      ...createTriggerSlice(sliceContext),
      ...createSosSlice(sliceContext),
    };
  });
}
