// Usage: DATABASE_URL=... npm run server

import { readConfig } from './config.mjs';
import { reportFatalError } from './reportFatalError.mjs';
import { startServer } from './startServer.mjs';

const shutdownRequested = new Promise(resolve => {
  process.once('SIGINT', resolve);
  process.once('SIGTERM', resolve);
});

try {
  const server = await startServer(readConfig(process.env));
  await shutdownRequested;
  await server.close();
} catch (error) {
  reportFatalError(error);
}
