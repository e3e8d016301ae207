import { ApiError } from '../ApiError.mjs';

function getPublicError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return { statusCode: error.statusCode, code: 'invalid_request', message: error.message };
  }
  return new ApiError('internal_error');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, retryAfterSeconds } = getPublicError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (statusCode === 401) {
    reply.header('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('Retry-After', retryAfterSeconds);
  }
  reply.code(statusCode).send({ code, message });
}

export function sendRouteNotFound(request, reply) {
  sendError(new ApiError('route_not_found'), request, reply);
}
