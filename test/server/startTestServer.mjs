import { readConfig } from '../../server/config.mjs';
import { startServer } from '../../server/startServer.mjs';
import { createTestDatabase } from './createTestDatabase.mjs';

/** Starts the real server on a free loopback port. `environment` overrides its settings. */
export function startInstance(databaseUrl, environment) {
  return startServer(
    readConfig({ DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'silent', ...environment }),
  );
}

/** Starts an instance on a new database, which `close` drops. */
export async function startTestServer(environment) {
  const database = await createTestDatabase();
  const instance = await startInstance(database.url, environment);
  return {
    url: instance.url,
    database,
    async close() {
      await instance.close();
      await database.drop();
    },
  };
}
