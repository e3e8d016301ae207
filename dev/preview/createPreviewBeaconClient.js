import { createBeaconClient } from '../../src/services/beacon/createBeaconClient';
import { readClockOffset } from './clockOffset';

/** Converts `createdAt` from the server's real time to the preview's clock, which keeps its age. */
function convertToPreviewTime(signal) {
  return { ...signal, createdAt: signal.createdAt + readClockOffset() };
}

function mapResultData(result, mapData) {
  return result.ok ? { ...result, data: mapData(result.data) } : result;
}

function createOnlineClient() {
  const client = createBeaconClient({ baseUrl: '/beacon' });

  return {
    ...client,
    listSignals: async (anonId, cursor) =>
      mapResultData(await client.listSignals(anonId, cursor), page => ({
        ...page,
        signals: page.signals.map(convertToPreviewTime),
      })),
    postSignal: async (anonId, post) =>
      mapResultData(await client.postSignal(anonId, post), convertToPreviewTime),
  };
}

/** The real client on the preview's Beacon proxy. After `setOnline(false)` every call fails. */
export function createPreviewBeaconClient() {
  const onlineClient = createOnlineClient();
  const offlineClient = { ...createBeaconClient({ baseUrl: null }), isConfigured: true };

  return {
    ...onlineClient,
    setOnline(isOnline) {
      Object.assign(this, isOnline ? onlineClient : offlineClient);
    },
  };
}
