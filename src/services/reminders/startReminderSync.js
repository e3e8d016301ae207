import { listNotifications } from '../../shared/domain/reminders/notificationSchedule';
import { MS_PER_MINUTE } from '../../shared/utils/calendar';
import { subscribeToClock } from '../../shared/utils/subscribeToClock';
import { selectNotificationRecords } from '../store/slices/reminderSlice';
import { subscribeToRecords } from '../store/subscribeToRecords';

// 'unknown' is absent, so that a failed permission read cancels nothing.
const UNAUTHORIZED_STATUSES = ['undetermined', 'denied'];

function selectValues(state) {
  return {
    records: selectNotificationRecords(state),
    isUnauthorized: UNAUTHORIZED_STATUSES.includes(state.notificationPermission),
  };
}

/**
 * Keeps the permission status and the pending notifications current. Returns a function that stops
 * the synchronization.
 */
export function startReminderSync({ store, services }) {
  const { refreshNotificationPermission, setSchedulingFailed } = store.getState();
  // null while the gateway's pending notifications are unknown.
  let scheduledNotifications = null;

  async function syncNotifications({ records, isUnauthorized }, now) {
    const notifications = isUnauthorized ? [] : listNotifications(records, now);
    const pendingNotifications = scheduledNotifications?.filter(({ at }) => at > now);
    if (JSON.stringify(notifications) === JSON.stringify(pendingNotifications)) {
      return;
    }
    scheduledNotifications = null;
    try {
      await services.pushGateway.schedule(notifications);
      scheduledNotifications = notifications;
    } finally {
      // A rejection propagates to subscribeToRecords, which retries.
      setSchedulingFailed(scheduledNotifications === null);
    }
  }

  refreshNotificationPermission();
  const unsubscribeFromClock = subscribeToClock(
    services,
    MS_PER_MINUTE,
    refreshNotificationPermission,
  );
  const unsubscribeFromRecords = subscribeToRecords({
    store,
    services,
    selectValues,
    onChange: syncNotifications,
  });

  return () => {
    unsubscribeFromClock();
    unsubscribeFromRecords();
  };
}
