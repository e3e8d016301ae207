export function createDeviceService({ repository }) {
  return {
    registerDevice(deviceHash, { pushToken, reminderTimes }) {
      return repository.upsertDevice({ deviceHash, pushToken, reminderTimes });
    },

    /**
     * Deletes the registration with its signals, supports and blocks. What restricts the device
     * stays, so that registering again does not reset it: its ban, rate events and flags, and the
     * blocks of other devices.
     */
    deleteDevice(deviceHash) {
      return repository.runTransaction(async transaction => {
        if (await transaction.lockDevice(deviceHash)) {
          await transaction.deleteDevice(deviceHash);
        }
      });
    },
  };
}
