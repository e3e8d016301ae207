import { createStructuredSelector } from 'reselect';

import { MAX_REMINDER_TIME_COUNT } from '../../../shared/domain/records/reminderRecords';
import { selectRoutineChangedAt } from './insightSlice';
import { selectLogEntries } from './logSlice';
import { selectProfile } from './profileSlice';
import { selectSosSessions } from './sosSlice';

export const selectReminderSettings = state => state.records.reminderSettings;

/** Returns the records that `listNotifications` reads. */
export const selectNotificationRecords = createStructuredSelector({
  profile: selectProfile,
  reminderSettings: selectReminderSettings,
  logEntries: selectLogEntries,
  sosSessions: selectSosSessions,
  taperPlans: state => state.records.taperPlans,
  milestoneUnlocks: state => state.records.milestoneUnlocks,
  routineChangedAt: selectRoutineChangedAt,
});

/** Returns the timestamp up to which check-ins need no banner. */
export function selectRemindersSeenAt({ records, reminderBannerDismissedAt }) {
  return Math.max(
    records.profile?.createdAt ?? 0,
    records.remindersSeenAt ?? 0,
    reminderBannerDismissedAt,
  );
}

/** True if check-ins appear as an in-app banner because the system cannot deliver them. */
export function selectIsReminderBannerEnabled({
  notificationPermission,
  hasSchedulingFailed,
  records,
}) {
  switch (notificationPermission) {
    case 'pending':
      return false;
    case 'granted':
      return hasSchedulingFailed;
    case 'undetermined':
      // A user who skipped the system prompt opts in by changing the reminder times.
      return records.remindersSeenAt !== null;
    default:
      return true;
  }
}

export function createReminderSlice({ getState, setState, services, updateRecords }) {
  const { pushGateway } = services;

  // Every setState call notifies the subscribers, which would retry a failed schedule in a loop.
  function setIfChanged(key, value) {
    if (getState()[key] !== value) {
      setState({ [key]: value });
    }
  }

  /** Sets `remindersSeenAt`, so that a new time earlier in the day is not due at once. */
  function updateTimes(getTimes) {
    return updateRecords(({ reminderSettings }, now) => ({
      reminderSettings: {
        ...reminderSettings,
        times: [...new Set(getTimes(reminderSettings.times))].sort(),
      },
      remindersSeenAt: now,
    }));
  }

  return {
    /** 'pending', 'undetermined', 'granted', 'denied', or 'unknown' after a failed read. */
    notificationPermission: 'pending',
    hasSchedulingFailed: false,
    /** Hides the banner without waiting for the write, and even if the write fails. */
    reminderBannerDismissedAt: 0,

    setSchedulingFailed: hasFailed => setIfChanged('hasSchedulingFailed', hasFailed),

    async refreshNotificationPermission() {
      const status = await pushGateway.getPermissionStatus().catch(() => 'unknown');
      setIfChanged('notificationPermission', status);
    },

    addReminderTime: time =>
      updateTimes(times => [...times, time].slice(0, MAX_REMINDER_TIME_COUNT)),
    replaceReminderTime: (previousTime, nextTime) =>
      updateTimes(times => times.map(time => (time === previousTime ? nextTime : time))),
    removeReminderTime: time => updateTimes(times => times.filter(other => other !== time)),

    updateReminderSettings: changes =>
      updateRecords(({ reminderSettings }) => ({
        reminderSettings: { ...reminderSettings, ...changes },
      })),

    dismissReminderBanner() {
      const now = services.clock.getTimestamp();
      setState({ reminderBannerDismissedAt: now });
      return updateRecords(() => ({ remindersSeenAt: now }));
    },
  };
}
