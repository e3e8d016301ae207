/** An in-memory PushGateway. After `failCalls()`, each of its methods rejects. */
export function createFakePushGateway() {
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

    setPermissionStatus(status) {
      permissionStatus = status;
    },
    failCalls() {
      isFailing = true;
    },
  };
}
