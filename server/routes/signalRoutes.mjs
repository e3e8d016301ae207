import { ApiError } from '../ApiError.mjs';
import { readOptionalBearer, requireBearer } from './authentication.mjs';
import { GET_FEED_SCHEMA, POST_SIGNAL_SCHEMA, SIGNAL_ACTION_SCHEMA } from './schemas.mjs';

function defineActionRoute(performAction) {
  return {
    schema: SIGNAL_ACTION_SCHEMA,
    schemaErrorFormatter: () => new ApiError('signal_not_found'),
    onRequest: requireBearer,
    async handler(request, reply) {
      await performAction({ deviceHash: request.deviceHash, signalId: request.params.id });
      return reply.code(204).send();
    },
  };
}

export function addSignalRoutes(app, { signalService }) {
  app.get(
    '/signals',
    { schema: GET_FEED_SCHEMA, onRequest: readOptionalBearer },
    async ({ deviceHash, query }, reply) => {
      reply.header('Cache-Control', 'no-store');
      return signalService.getFeedPage({ viewerHash: deviceHash, cursor: query.cursor || null });
    },
  );

  app.post(
    '/signals',
    { schema: POST_SIGNAL_SCHEMA, onRequest: requireBearer },
    async (request, reply) => {
      const signal = await signalService.postSignal({
        deviceHash: request.deviceHash,
        idempotencyKey: request.headers['idempotency-key'] ?? null,
        draft: request.body,
      });
      return reply.code(201).send(signal);
    },
  );

  app.post('/signals/:id/support', defineActionRoute(signalService.supportSignal));
  app.post('/signals/:id/flag', defineActionRoute(signalService.flagSignal));
  app.post('/signals/:id/block', defineActionRoute(signalService.blockAuthor));
  app.delete('/signals/:id', defineActionRoute(signalService.deleteSignal));
}
