import { ApiError } from '../ApiError.mjs';

export const RATE_WINDOW_MS = 60 * 60 * 1000;

/**
 * Records one `action`, or throws if the device already has `limit` of them in the hour before
 * `now`. `transaction` must hold the device's lock.
 */
export async function consumeRateLimit(transaction, { deviceHash, action, limit, now }) {
  const windowStart = now - RATE_WINDOW_MS;
  const timestamps = await transaction.listRateEvents({ deviceHash, action, after: windowStart });
  if (timestamps.length >= limit) {
    const retryAfterSeconds = Math.ceil((timestamps.at(-limit) - windowStart) / 1000);
    throw new ApiError('rate_limited', { retryAfterSeconds });
  }
  await transaction.insertRateEvent({ deviceHash, action, createdAt: now });
}

export function deleteExpiredRateEvents(repository, now) {
  return repository.deleteRateEvents({ before: now - RATE_WINDOW_MS });
}
