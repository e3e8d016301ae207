import { toLocalDate, toLocalTime, toTimestamp } from '../../shared/utils/calendar';

// The values of react-native-notify-kit's TriggerType.TIMESTAMP and AlarmType.SET_AND_ALLOW_WHILE_IDLE.
const TIMESTAMP_TRIGGER_TYPE = 0;
const INEXACT_ALARM_TYPE = 1;

export const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };

function buildContent({ id, at, url, title, body }) {
  return {
    id,
    title,
    body,
    data: { url, date: toLocalDate(at), time: toLocalTime(at) },
    android: { channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  };
}

/**
 * Schedules one-time triggers only. On iOS the library expands a repeating trigger into at most 32
 * one-time ones, which run out unannounced while the app is closed. On Android it adds a day to the
 * previous timestamp, so travel or a skipped daylight-saving hour shifts every later occurrence.
 */
export function createNotificationScheduler({ notificationModule, clock }) {
  function createTrigger(notification) {
    return notificationModule.createTriggerNotification(buildContent(notification), {
      type: TIMESTAMP_TRIGGER_TYPE,
      timestamp: notification.at,
      alarmManager: { type: INEXACT_ALARM_TYPE },
    });
  }

  /** Replaces all pending notifications. An empty list also removes the delivered ones. */
  async function replaceNotifications(notifications) {
    if (notifications.length === 0) {
      await notificationModule.cancelAllNotifications();
      return;
    }
    await notificationModule.createChannel(ANDROID_CHANNEL);
    await notificationModule.cancelTriggerNotifications();
    for (const notification of notifications) {
      await createTrigger(notification);
    }
  }

  /**
   * Moves pending triggers back to their wall-clock times after a time zone change. Android needs
   * this because its alarms are absolute; an iOS trigger consists of wall-clock components.
   */
  async function restoreLocalTimes() {
    for (const { notification, trigger } of await notificationModule.getTriggerNotifications()) {
      const { url, date, time } = notification.data;
      const at = toTimestamp(date, time);
      if (toLocalTime(trigger.timestamp) !== time && at > clock.getTimestamp()) {
        await createTrigger({ ...notification, url, at });
      }
    }
  }

  return { replaceNotifications, restoreLocalTimes };
}
