import { RATE_WINDOW_MS } from '../services/rateLimits.mjs';
import { assertMatchesBearer, requireBearer } from './authentication.mjs';
import { DELETE_DEVICE_SCHEMA, REGISTER_DEVICE_SCHEMA } from './schemas.mjs';

export function addDeviceRoutes(app, { deviceService, limits }) {
  app.post(
    '/devices',
    {
      schema: REGISTER_DEVICE_SCHEMA,
      onRequest: requireBearer,
      config: { rateLimit: { max: limits.registrationsPerHour, timeWindow: RATE_WINDOW_MS } },
    },
    async (request, reply) => {
      const { anonId, pushToken = null, reminderTimes = [] } = request.body ?? {};
      if (anonId !== undefined) {
        assertMatchesBearer(request, anonId);
      }
      await deviceService.registerDevice(request.deviceHash, { pushToken, reminderTimes });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/devices/:anonId',
    { schema: DELETE_DEVICE_SCHEMA, onRequest: requireBearer },
    async (request, reply) => {
      assertMatchesBearer(request, request.params.anonId);
      await deviceService.deleteDevice(request.deviceHash);
      return reply.code(204).send();
    },
  );
}
