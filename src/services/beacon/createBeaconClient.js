// Metro defers named imports to their first use; the default import would load axios at launch.
import { create as createAxiosInstance, isAxiosError } from 'axios';
import * as v from 'valibot';

import { SignalSchema } from '../../shared/domain/records/beaconRecords';
import { createBeaconFailure } from './createBeaconFailure';
import { parseResponse } from './parseResponse';

const TIMEOUT_MS = 10_000;

const EmptyResponseSchema = v.object({ status: v.literal(204) });
const SignalResponseSchema = v.object({ data: SignalSchema });
const FeedResponseSchema = v.object({
  data: v.object({ signals: v.array(SignalSchema), nextCursor: v.nullable(v.string()) }),
});

function getSignalPath(signalId) {
  return `/signals/${encodeURIComponent(signalId)}`;
}

/**
 * Each method resolves to `{ ok: true, data }` or a `createBeaconFailure` result. With a null
 * `baseUrl`, `isConfigured` is false, nothing is sent and every call is 'unreachable'.
 */
export function createBeaconClient({ baseUrl }) {
  async function sendRequest(anonId, request, successSchema = EmptyResponseSchema) {
    if (baseUrl === null) {
      return createBeaconFailure('unreachable');
    }
    const httpClient = createAxiosInstance({
      baseURL: baseUrl,
      timeout: TIMEOUT_MS,
      headers: { Authorization: `Bearer ${anonId}` },
      validateStatus: () => true,
    });
    try {
      return parseResponse(await httpClient.request(request), successSchema);
    } catch (error) {
      if (isAxiosError(error)) {
        return createBeaconFailure('unreachable');
      }
      throw error;
    }
  }

  function postSignalAction(anonId, signalId, action) {
    return sendRequest(anonId, { method: 'POST', url: `${getSignalPath(signalId)}/${action}` });
  }

  return {
    isConfigured: baseUrl !== null,

    registerDevice: (anonId, { pushToken, reminderTimes }) =>
      sendRequest(anonId, { method: 'POST', url: '/devices', data: { pushToken, reminderTimes } }),

    deleteDevice: anonId =>
      sendRequest(anonId, { method: 'DELETE', url: `/devices/${encodeURIComponent(anonId)}` }),

    /** A null `cursor` requests the first page. */
    listSignals: (anonId, cursor) =>
      sendRequest(anonId, { url: '/signals', params: { cursor } }, FeedResponseSchema),

    postSignal: (anonId, { idempotencyKey, ...data }) =>
      sendRequest(
        anonId,
        { method: 'POST', url: '/signals', headers: { 'Idempotency-Key': idempotencyKey }, data },
        SignalResponseSchema,
      ),

    supportSignal: (anonId, signalId) => postSignalAction(anonId, signalId, 'support'),
    flagSignal: (anonId, signalId) => postSignalAction(anonId, signalId, 'flag'),
    blockAuthor: (anonId, signalId) => postSignalAction(anonId, signalId, 'block'),
    deleteSignal: (anonId, signalId) =>
      sendRequest(anonId, { method: 'DELETE', url: getSignalPath(signalId) }),
  };
}
