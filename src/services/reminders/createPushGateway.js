import { ANDROID_CHANNEL, createNotificationScheduler } from './createNotificationScheduler';

// Keys are the values of react-native-notify-kit's AuthorizationStatus.
const PERMISSION_STATUSES = { '-1': 'undetermined', 0: 'denied', 1: 'granted', 2: 'granted' };

// Values of its EventType.
const EVENT_TYPES = { press: 1, delivered: 3 };

/**
 * Adapts react-native-notify-kit, passed as `notificationModule`. Call it while the bundle loads:
 * Android delivers background events without mounting the app. Creation makes no native call.
 */
export function createPushGateway({ notificationModule, beaconClient, clock, linking }) {
  const scheduler = createNotificationScheduler({ notificationModule, clock });
  const eventListeners = new Set();

  notificationModule.onBackgroundEvent(async event => {
    // A tap that resumes the app arrives as a background event.
    eventListeners.forEach(listener => listener(event));
    if (event.type === EVENT_TYPES.delivered) {
      await scheduler.restoreLocalTimes();
    }
  });

  async function resolvePermissionStatus({ authorizationStatus }) {
    const isChannelBlocked = await notificationModule.isChannelBlocked(ANDROID_CHANNEL.id);
    return isChannelBlocked ? 'denied' : PERMISSION_STATUSES[authorizationStatus];
  }

  return {
    /** Takes the result of `listNotifications`. */
    schedule: scheduler.replaceNotifications,

    /** Resolves to the Beacon client's result. */
    register: (anonId, token, reminderTimes) =>
      beaconClient.registerDevice(anonId, { pushToken: token, reminderTimes }),

    /**
     * Resolves to the Beacon client's result, whose `ok` is true if the server confirmed. It cancels
     * no notification, because a retry may run after a new profile has scheduled its own.
     */
    unregister: anonId => beaconClient.deleteDevice(anonId),

    getPermissionStatus: async () =>
      resolvePermissionStatus(await notificationModule.getNotificationSettings()),
    requestPermission: async () =>
      resolvePermissionStatus(await notificationModule.requestPermission()),

    // The library's openNotificationSettings does nothing on iOS.
    openSettings: () => linking.openSettings(),

    async getInitialUrl() {
      const initialNotification = await notificationModule.getInitialNotification();
      return initialNotification?.notification.data.url ?? null;
    },

    /** Calls `listener(url)` for each notification tapped while the app is running. */
    addUrlListener(listener) {
      function handleEvent({ type, detail }) {
        if (type === EVENT_TYPES.press) {
          listener(detail.notification.data.url);
        }
      }

      eventListeners.add(handleEvent);
      const unsubscribe = notificationModule.onForegroundEvent(handleEvent);
      return {
        remove() {
          eventListeners.delete(handleEvent);
          unsubscribe();
        },
      };
    },
  };
}
