// Keys are the values of react-native-notify-kit's AuthorizationStatus.
const PERMISSION_STATUSES = { '-1': 'undetermined', 0: 'denied', 1: 'granted', 2: 'granted' };

function toPermissionStatus({ authorizationStatus }) {
  return PERMISSION_STATUSES[authorizationStatus];
}

/** Adapts react-native-notify-kit, passed as `notificationModule`. */
export function createPushGateway({ notificationModule }) {
  return {
    getPermissionStatus: async () =>
      toPermissionStatus(await notificationModule.getNotificationSettings()),
    requestPermission: async () => toPermissionStatus(await notificationModule.requestPermission()),
  };
}
