import { createListenerSet } from './createListenerSet';

/** An in-memory PushGateway. After `failCalls()`, each of its methods rejects. */
export function createFakePushGateway() {
  const urlListeners = createListenerSet();
  let initialUrl = null;
  let permissionStatus = 'undetermined';
  let isFailing = false;

  function throwIfFailing(methodName) {
    if (isFailing) {
      throw new Error(`Injected failure in pushGateway.${methodName}`);
    }
  }

  return {
    async getPermissionStatus() {
      throwIfFailing('getPermissionStatus');
      return permissionStatus;
    },
    /** Grants the permission unless it has been denied. */
    async requestPermission() {
      throwIfFailing('requestPermission');
      permissionStatus = permissionStatus === 'denied' ? 'denied' : 'granted';
      return permissionStatus;
    },
    async getInitialUrl() {
      throwIfFailing('getInitialUrl');
      return initialUrl;
    },
    addUrlListener: urlListeners.addListener,

    /** Taps a notification with `url` while the app is running. */
    tapNotification: urlListeners.emitEvent,
    /** Sets the `url` of the notification whose tap launches the app. */
    setInitialUrl(url) {
      initialUrl = url;
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    failCalls() {
      isFailing = true;
    },
  };
}
