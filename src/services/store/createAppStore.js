import { createStore } from 'zustand';

import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { createBackupSlice } from './backupSlice';
import { createBadgeSlice } from './badgeSlice';
import { createBeaconSlice } from './beaconSlice';
import { createPersistence } from './createPersistence';
import { createDiagnosticSlice } from './diagnosticSlice';
import { createGameSlice } from './gameSlice';
import { createInsightSlice } from './insightSlice';
import { createLogSlice } from './logSlice';
import { createMissionSlice } from './missionSlice';
import { createPremiumSlice } from './premiumSlice';
import { createProfileSlice } from './profileSlice';
import { createReasonSlice } from './reasonSlice';
import { createReminderSlice } from './reminderSlice';
import { createSavingsGoalSlice } from './savingsGoalSlice';
import { createSettingsSlice } from './settingsSlice';
import { createSosSlice } from './sosSlice';
import { createTaperSlice } from './taperSlice';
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
