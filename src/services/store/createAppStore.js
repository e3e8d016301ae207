import { createStore } from 'zustand';

import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { createPersistence } from './createPersistence';
import { createBackupSlice } from './slices/backupSlice';
import { createBadgeSlice } from './slices/badgeSlice';
import { createBeaconSlice } from './slices/beaconSlice';
import { createDiagnosticSlice } from './slices/diagnosticSlice';
import { createGameSlice } from './slices/gameSlice';
import { createInsightSlice } from './slices/insightSlice';
import { createLogSlice } from './slices/logSlice';
import { createMissionSlice } from './slices/missionSlice';
import { createPremiumSlice } from './slices/premiumSlice';
import { createProfileSlice } from './slices/profileSlice';
import { createReasonSlice } from './slices/reasonSlice';
import { createReminderSlice } from './slices/reminderSlice';
import { createSavingsGoalSlice } from './slices/savingsGoalSlice';
import { createSettingsSlice } from './slices/settingsSlice';
import { createSosSlice } from './slices/sosSlice';
import { createTaperSlice } from './slices/taperSlice';
import { createTriggerSlice } from './slices/triggerSlice';

export function createAppStore(services) {
  return createStore((setState, getState) => {
    const persistence = createPersistence({ getState, setState, services });
    const sliceContext = { getState, setState, services, ...persistence };

    return {
      /** Everything that is persisted; see RECORD_TYPES. */
      records: DEFAULT_RECORDS,
      /**
       * 'pending', 'partial' (see `hydrateStore`), 'loaded', or the cause of failure: 'readFailed',
       * 'unreadable' or 'newerVersion'.
       */
      loadStatus: 'pending',
      /** The error of the most recent failed write. */
      saveError: null,

      hydrateStore: persistence.hydrateStore,
      loadRecords: persistence.loadRecords,
      reconcileRecords: persistence.reconcileRecords,
      ...createBackupSlice(sliceContext),
      ...createProfileSlice(sliceContext),
      ...createReasonSlice(sliceContext),
      ...createSettingsSlice(sliceContext),
      ...createLogSlice(sliceContext),
      ...createTriggerSlice(sliceContext),
      ...createSosSlice(sliceContext),
      ...createTaperSlice(sliceContext),
      ...createMissionSlice(sliceContext),
      ...createSavingsGoalSlice(sliceContext),
      ...createInsightSlice(sliceContext),
      ...createDiagnosticSlice(sliceContext),
      ...createGameSlice(sliceContext),
      ...createBeaconSlice(sliceContext),
      ...createBadgeSlice(sliceContext),
      ...createReminderSlice(sliceContext),
      ...createPremiumSlice(sliceContext),
    };
  });
}
