import pg from 'pg';

import { ApiError } from '../ApiError.mjs';

// A stalled database must produce a 503 before the app's 10 s timeout.
export const CONNECTION_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 4000;
const RESPONSE_TIMEOUT_MS = 5000;

// SQLSTATE: connection exception, insufficient resources, operator intervention, read-only standby.
const OUTAGE_CODE_PATTERN = /^(08|53|57|25006)/;

function throwUnavailableError(cause) {
  throw new ApiError('service_unavailable', { cause });
}

async function runQuery(client, query, values) {
  try {
    return await client.query(query, values);
  } catch (error) {
    // pg reports socket errors and its own timeouts as plain errors.
    if (!(error instanceof pg.DatabaseError) || OUTAGE_CODE_PATTERN.test(error.code)) {
      throwUnavailableError(error);
    }
    throw error;
  }
}

/** A connection pool whose calls reject with `service_unavailable` during an outage. */
export function createDatabase({ databaseUrl, databasePoolSize, onConnectionError }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: RESPONSE_TIMEOUT_MS,
  });
  pool.on('error', onConnectionError);

  async function runWithClient(operation) {
    const client = await pool.connect().catch(throwUnavailableError);
    // The pool handles the error events of idle clients only.
    client.on('error', onConnectionError);
    let shouldDestroyClient = false;
    try {
      return await operation({ query: (query, values) => runQuery(client, query, values) });
    } catch (error) {
      shouldDestroyClient = error.code === 'service_unavailable';
      throw error;
    } finally {
      client.off('error', onConnectionError);
      client.release(shouldDestroyClient);
    }
  }

  return {
    query: (query, values) => runWithClient(client => client.query(query, values)),

    runTransaction: operation =>
      runWithClient(async client => {
        await client.query('BEGIN');
        try {
          const result = await operation(client);
          await client.query('COMMIT');
          return result;
        } catch (error) {
          // During an outage ROLLBACK would time out too. Destroying the client has the same effect.
          if (error.code !== 'service_unavailable') {
            await client.query('ROLLBACK');
          }
          throw error;
        }
      }),

    close: () => pool.end(),
  };
}
