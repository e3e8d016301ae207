import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { CONNECTION_TIMEOUT_MS } from './createDatabase.mjs';

/** Instances that start together wait for an advisory lock, so each migration runs once. */
export async function runMigrations({ databaseUrl, logger }) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    logger,
  });
}
