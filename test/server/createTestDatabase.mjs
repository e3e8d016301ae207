import { randomBytes } from 'node:crypto';

import pg from 'pg';

// pg completes this from the PG* variables and its own defaults.
const DEFAULT_URL = 'postgresql:///postgres';
const MAINTENANCE_URL = process.env.DATABASE_URL || DEFAULT_URL;

async function runQuery(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `landfall_test_${randomBytes(8).toString('hex')}`;
  try {
    await runQuery(MAINTENANCE_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (cause) {
    throw new Error(
      'PostgreSQL is required: start it and set DATABASE_URL to a role that may create databases',
      { cause },
    );
  }

  const url = new URL(MAINTENANCE_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    drop: () => runQuery(MAINTENANCE_URL, `DROP DATABASE ${name}`),
  };
}
