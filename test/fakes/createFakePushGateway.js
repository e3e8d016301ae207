export function createFakePushGateway() {
  let permissionStatus = 'undetermined';

  return {
    getPermissionStatus: async () => permissionStatus,
    /** Grants the permission unless it has been denied. */
    async requestPermission() {
      permissionStatus = permissionStatus === 'denied' ? 'denied' : 'granted';
      return permissionStatus;
    },

    setPermissionStatus(status) {
      permissionStatus = status;
    },
  };
}
