import { createDeviceQueries } from './deviceQueries.mjs';
import { createSignalQueries } from './signalQueries.mjs';

function createQueries(client) {
  return { ...createDeviceQueries(client), ...createSignalQueries(client) };
}

/** To prevent deadlocks, every transaction locks one device first, then signals in ID order. */
export function createPostgresRepository(database) {
  return {
    ...createQueries(database),
    checkConnection: () => database.query('SELECT 1'),
    runTransaction: operation =>
      database.runTransaction(client => operation(createQueries(client))),
  };
}
