import { buildApp } from './buildApp.mjs';
import { createDatabase } from './database/createDatabase.mjs';
import { createPostgresRepository } from './database/createPostgresRepository.mjs';
import { runMigrations } from './database/runMigrations.mjs';
import { deleteExpiredRateEvents } from './services/rateLimits.mjs';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Applies the migrations and listens. `config` is the result of `readConfig`. */
export async function startServer(config) {
  const clock = { getTimestamp: Date.now };
  const database = createDatabase({
    ...config,
    onConnectionError: error => app.log.warn(`database connection lost: ${error.message}`),
  });
  const repository = createPostgresRepository(database);
  const app = await buildApp({ ...config, repository, clock });

  let isClosing = false;
  // Without this, a request in progress at shutdown leaves a keep-alive connection that delays it.
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) {
      reply.header('Connection', 'close');
    }
  });

  await runMigrations({ databaseUrl: config.databaseUrl, logger: app.log });
  const url = await app.listen({ host: config.host, port: config.port });

  const cleanupTimer = setInterval(() => {
    deleteExpiredRateEvents(repository, clock.getTimestamp()).catch(error =>
      app.log.warn({ err: error }, 'rate event cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    url,

    /** Stops listening, waits for the requests in progress and closes the connection pool. */
    async close() {
      isClosing = true;
      app.log.info('shutting down');
      clearInterval(cleanupTimer);
      setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
      await app.close();
      await database.close();
    },
  };
}
