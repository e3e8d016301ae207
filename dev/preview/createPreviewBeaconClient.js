import { createBeaconClient } from '../../src/services/beacon/createBeaconClient';

/** The real client on the preview's Beacon proxy. After `setOnline(false)` every call fails. */
export function createPreviewBeaconClient() {
  const onlineClient = createBeaconClient({ baseUrl: '/beacon' });
  const offlineClient = { ...createBeaconClient({ baseUrl: null }), isConfigured: true };

  return {
    ...onlineClient,
    setOnline(isOnline) {
      Object.assign(this, isOnline ? onlineClient : offlineClient);
    },
  };
}
