/**
 * Returns the result of a failed Beacon call. `reason` is 'unreachable', 'rateLimited',
 * 'notRegistered', 'banned', 'notFound' or 'refused'. `message` is the server's text for the user.
 */
export function createBeaconFailure(reason, { message = null, retryAfterMs = null } = {}) {
  return { ok: false, reason, message, retryAfterMs };
}
