// Keys are the values of react-native-notify-kit's AuthorizationStatus.
const PERMISSION_STATUSES = { '-1': 'undetermined', 0: 'denied', 1: 'granted', 2: 'granted' };

// The value of its EventType.PRESS.
const PRESS_EVENT_TYPE = 1;

function toPermissionStatus({ authorizationStatus }) {
  return PERMISSION_STATUSES[authorizationStatus];
}

/** Adapts react-native-notify-kit, passed as `notificationModule`. */
export function createPushGateway({ notificationModule }) {
  const urlListeners = new Set();

  async function handleEvent({ type, detail }) {
    if (type === PRESS_EVENT_TYPE) {
      urlListeners.forEach(listener => listener(detail.notification.data.url));
    }
  }

  // A tap that resumes the app arrives as a background event.
  notificationModule.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const initialNotification = await notificationModule.getInitialNotification();
      return initialNotification?.notification.data.url ?? null;
    },

    /** Calls `listener(url)` for each notification tapped while the app is running. */
    addUrlListener(listener) {
      urlListeners.add(listener);
      const unsubscribe = notificationModule.onForegroundEvent(handleEvent);
      return {
        remove() {
          urlListeners.delete(listener);
          unsubscribe();
        },
      };
    },

    getPermissionStatus: async () =>
      toPermissionStatus(await notificationModule.getNotificationSettings()),
    requestPermission: async () => toPermissionStatus(await notificationModule.requestPermission()),
  };
}
