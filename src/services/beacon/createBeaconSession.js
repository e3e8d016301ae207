import { createBeaconFailure } from './createBeaconFailure';

/**
 * Owns the `beaconDevice` and `anonIdsToUnregister` records. `callClient(anonId)` is a call of the
 * Beacon client, and a method that takes it resolves to that client's result.
 */
export function createBeaconSession({ getState, services, updateRecords }) {
  const pendingRequests = new Set();
  const getDevice = () => getState().records.beaconDevice;

  /** A build without a Beacon address stores no anonId, because it could never unregister one. */
  function storeDeviceIfMissing() {
    return updateRecords(({ profile, beaconDevice }) =>
      services.beaconClient.isConfigured && profile !== null && beaconDevice === null
        ? { beaconDevice: { anonId: services.generateId(), isRegistered: false } }
        : null,
    );
  }

  /** `updateRecords` for a response. It changes nothing if a delete-all was queued before it. */
  function saveResponse(getChanges) {
    return updateRecords(records => (records.beaconDevice === null ? null : getChanges(records)));
  }

  async function sendRequest(callClient) {
    // An anonId that was sent but not stored could never delete its data from the server.
    await storeDeviceIfMissing();
    const device = getDevice();
    if (device === null) {
      return createBeaconFailure('unreachable');
    }
    const request = callClient(device.anonId);
    pendingRequests.add(request);
    const result = await request.finally(() => pendingRequests.delete(request));
    // After a delete-all, the response belongs to the deleted profile.
    return getDevice()?.anonId === device.anonId ? result : createBeaconFailure('unreachable');
  }

  async function registerDevice() {
    // Reminders are local notifications, so the server needs no push token and no reminder times.
    const result = await sendRequest(anonId => services.pushGateway.register(anonId, null, []));
    if (result.ok) {
      await saveResponse(({ beaconDevice }) => ({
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

  async function unregisterDevice(anonId) {
    // A registration that reached the server after the deletion would recreate the device.
    await Promise.allSettled([...pendingRequests]);
    const result = await services.pushGateway.unregister(anonId);
    if (result.ok) {
      await updateRecords(({ anonIdsToUnregister }) => ({
        anonIdsToUnregister: anonIdsToUnregister.filter(id => id !== anonId),
      }));
    }
  }

  /** Never rejects: an anonId whose call fails stays stored for the next attempt. */
  async function unregisterDeletedDevices() {
    await Promise.allSettled(getState().records.anonIdsToUnregister.map(unregisterDevice));
  }

  return { ensureRegistration, saveResponse, sendRequest, sendWrite, unregisterDeletedDevices };
}
