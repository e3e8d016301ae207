import { after, afterEach, before, describe } from 'node:test';

import { createMemoryRepository } from '../../dev/beacon/createMemoryRepository.mjs';
import { buildApp } from '../../server/buildApp.mjs';
import { readLimits } from '../../server/config.mjs';
import { createDatabase } from '../../server/database/createDatabase.mjs';
import { createPostgresRepository } from '../../server/database/createPostgresRepository.mjs';
import { runMigrations } from '../../server/database/runMigrations.mjs';
import { NOW } from '../factories/now.mjs';
import { registerDevices } from './createDeviceClient.mjs';
import { createTestDatabase } from './createTestDatabase.mjs';

/** Adds the hooks for one database to the suite. The returned function empties it. */
function setUpPostgres() {
  let testDatabase;
  let database;

  before(async () => {
    testDatabase = await createTestDatabase();
    const databaseUrl = testDatabase.url;
    await runMigrations({ databaseUrl, logger: { ...console, debug() {}, info() {} } });
    database = createDatabase({ databaseUrl, onConnectionError: console.error });
  });
  after(async () => {
    await database?.close();
    await testDatabase?.drop();
  });

  return async function createEmptyRepository() {
    await database.query('DELETE FROM devices; DELETE FROM rate_events');
    return createPostgresRepository(database);
  };
}

function setUpApi(createRepository) {
  let app;
  afterEach(() => app?.close());

  return async function startApi({ deviceCount = 4, environment = {}, trustedProxies } = {}) {
    let now = NOW;
    const repository = await createRepository();
    app = await buildApp({
      repository,
      clock: { getTimestamp: () => now },
      limits: readLimits(environment),
      logLevel: 'silent',
      trustedProxies,
    });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return {
      url,
      repository,
      devices: await registerDevices(url, deviceCount),
      advanceClock(durationMs) {
        now += durationMs;
      },
    };
  };
}

/** Calls `defineTests(startApi)` in one suite for PostgreSQL and one for the in-memory stand-in. */
export function describeEachRepository(name, defineTests) {
  describe(`${name} on PostgreSQL`, () => defineTests(setUpApi(setUpPostgres())));
  describe(`${name} in memory`, () => defineTests(setUpApi(createMemoryRepository)));
}
