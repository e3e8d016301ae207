import { ApiError } from '../ApiError.mjs';
import { computeHash } from '../computeHash.mjs';

const BEARER_PATTERN = /^Bearer +([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

function hashAnonId(anonId) {
  return computeHash(anonId.toLowerCase());
}

/** Sets `request.deviceHash`. The anonId itself does not leave the routes. */
export async function requireBearer(request) {
  const match = request.headers.authorization?.match(BEARER_PATTERN);
  if (!match) {
    throw new ApiError('unauthorized');
  }
  request.deviceHash = hashAnonId(match[1]);
}

export async function readOptionalBearer(request) {
  if (request.headers.authorization !== undefined) {
    await requireBearer(request);
  }
}

export function assertMatchesBearer(request, anonId) {
  if (hashAnonId(anonId) !== request.deviceHash) {
    throw new ApiError('device_mismatch');
  }
}
