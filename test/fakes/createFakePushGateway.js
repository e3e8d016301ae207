import { createFailureInjector } from './createFailureInjector';
import { createListenerSet } from './createListenerSet';

/**
 * An in-memory PushGateway that registers with `beaconClient`. Each asynchronous method records its
 * arguments. `onPermissionChange` receives each new permission status.
 */
export function createFakePushGateway(
  beaconClient,
  { initialPermissionStatus = 'undetermined', onPermissionChange = () => {} } = {},
) {
  const { throwIfFailing, failureControls } = createFailureInjector('pushGateway');
  const calls = [];
  const urlListeners = createListenerSet();
  let initialUrl = null;
  let permissionStatus = initialPermissionStatus;
  let scheduledNotifications = [];

  function setPermissionStatus(status) {
    permissionStatus = status;
    onPermissionChange(status);
  }

  const handlers = {
    schedule(notifications) {
      scheduledNotifications = notifications;
    },
    register: (anonId, pushToken, reminderTimes) =>
      beaconClient.registerDevice(anonId, { pushToken, reminderTimes }),
    unregister: anonId => beaconClient.deleteDevice(anonId),
    getPermissionStatus: () => permissionStatus,
    /** Grants the permission unless it has been denied. */
    requestPermission() {
      setPermissionStatus(permissionStatus === 'denied' ? 'denied' : 'granted');
      return permissionStatus;
    },
    openSettings() {},
    getInitialUrl: () => initialUrl,
  };

  function createMethod(methodName) {
    return async (...args) => {
      calls.push({ methodName, args });
      throwIfFailing(methodName);
      return handlers[methodName](...args);
    };
  }

  return {
    ...Object.fromEntries(Object.keys(handlers).map(name => [name, createMethod(name)])),
    addUrlListener: urlListeners.addListener,

    /** Returns the argument array of each call of `methodName`. */
    listCalls: methodName =>
      calls.filter(call => call.methodName === methodName).map(call => call.args),
    listScheduledNotifications: () => scheduledNotifications,
    /** Taps a notification with `url` while the app is running. */
    tapNotification: urlListeners.emitEvent,
    /** Sets the `url` of the notification whose tap launches the app. */
    setInitialUrl(url) {
      initialUrl = url;
    },
    setPermissionStatus,
    ...failureControls,
  };
}
