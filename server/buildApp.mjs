import rateLimitPlugin from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';

import { ApiError } from './ApiError.mjs';
import { addBodyParsers } from './routes/bodyParsers.mjs';
import { addDeviceRoutes } from './routes/deviceRoutes.mjs';
import { sendError, sendRouteNotFound } from './routes/errorHandlers.mjs';
import { addHealthRoute } from './routes/healthRoute.mjs';
import { addSignalRoutes } from './routes/signalRoutes.mjs';
import { createDeviceService } from './services/deviceService.mjs';
import { createSignalService } from './services/signalService.mjs';

const REQUEST_TIMEOUT_MS = 10_000;

/** A URL can contain an anonId, so the log has the route pattern instead. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

async function logResponse(request, reply) {
  request.log.info(
    { req: request, res: reply, responseTime: reply.elapsedTime },
    'request completed',
  );
}

/** Builds the HTTP application on `repository`, without listening. */
export async function buildApp({ repository, clock, limits, logLevel, trustedProxies }) {
  const app = Fastify({
    ajv: { customOptions: { coerceTypes: false } },
    bodyLimit: limits.bodyBytes,
    // Fastify's own responses to a malformed path repeat the path.
    frameworkErrors: (error, request, reply) => sendRouteNotFound(request, reply),
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: logLevel, serializers: { req: serializeRequest } },
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: trustedProxies,
  });

  await app.register(rateLimitPlugin, {
    global: false,
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });
  app.decorateRequest('deviceHash', null);
  app.addHook('onResponse', logResponse);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendRouteNotFound);
  addBodyParsers(app);

  addHealthRoute(app, { repository });
  addDeviceRoutes(app, { deviceService: createDeviceService({ repository }), limits });
  addSignalRoutes(app, { signalService: createSignalService({ repository, clock, limits }) });
  return app;
}
