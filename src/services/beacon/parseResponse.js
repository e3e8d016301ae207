import * as v from 'valibot';

import { MS_PER_SECOND } from '../../shared/utils/calendar';
import { createBeaconFailure } from './createBeaconFailure';

const RATE_LIMITED_STATUS = 429;

const REASONS_BY_ERROR_CODE = new Map([
  ['device_not_registered', 'notRegistered'],
  ['device_banned', 'banned'],
  ['signal_not_found', 'notFound'],
]);

const ClientErrorResponseSchema = v.object({
  status: v.pipe(v.number(), v.minValue(400), v.maxValue(499)),
  data: v.object({ code: v.string(), message: v.pipe(v.string(), v.nonEmpty()) }),
});

function parseRetryAfterMs(headerValue) {
  const seconds = Number(headerValue);
  return seconds > 0 ? seconds * MS_PER_SECOND : null;
}

/**
 * Returns `{ ok: true, data }` if `response` matches `successSchema`, and a failure otherwise. A 5xx
 * or a response that is not Beacon's, such as a captive portal's page, is 'unreachable'.
 */
export function parseResponse(response, successSchema) {
  const { success, output } = v.safeParse(successSchema, response);
  if (success) {
    return { ok: true, data: output.data };
  }
  if (response.status === RATE_LIMITED_STATUS) {
    const retryAfterMs = parseRetryAfterMs(response.headers['retry-after']);
    return createBeaconFailure('rateLimited', { retryAfterMs });
  }
  if (v.is(ClientErrorResponseSchema, response)) {
    const { code, message } = response.data;
    return createBeaconFailure(REASONS_BY_ERROR_CODE.get(code) ?? 'refused', { message });
  }
  return createBeaconFailure('unreachable');
}
