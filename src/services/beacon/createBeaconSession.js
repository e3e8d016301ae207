import { createFailure } from './createFailure';

/**
 * Owns the `beaconDevice` record. `callClient(anonId)` is a call of the Beacon client, and each
 * method resolves to that client's result.
 */
export function createBeaconSession({ getState, services, updateRecords }) {
  const getDevice = () => getState().records.beaconDevice;

  function storeDeviceIfMissing() {
    return updateRecords(({ beaconDevice }) =>
      beaconDevice === null
        ? { beaconDevice: { anonId: services.generateId(), isRegistered: false } }
        : null,
    );
  }

  async function sendRequest(callClient) {
    // An anonId that was sent but not stored could never delete its data from the server.
    await storeDeviceIfMissing();
    const device = getDevice();
    return device === null ? createFailure('unreachable') : callClient(device.anonId);
  }

  async function registerDevice() {
    // Reminders are local notifications, so the server needs no push token and no reminder times.
    const result = await sendRequest(anonId => services.pushGateway.register(anonId, null, []));
    if (result.ok) {
      await updateRecords(({ beaconDevice }) => ({
        beaconDevice: { ...beaconDevice, isRegistered: true },
      }));
    }
    return result;
  }

  async function ensureRegistration() {
    if (!getDevice()?.isRegistered) {
      await registerDevice();
    }
  }

  /** If the server does not know the device, registers it and retries once. */
  async function sendWrite(callClient) {
    const result = await sendRequest(callClient);
    if (result.reason !== 'notRegistered') {
      return result;
    }
    const registration = await registerDevice();
    return registration.ok ? sendRequest(callClient) : registration;
  }

  return { ensureRegistration, sendRequest, sendWrite };
}
