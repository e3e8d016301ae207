// Usage: DATABASE_URL=... npm run server

import { readConfig } from './config.mjs';
import { reportFatalError } from './reportFatalError.mjs';
import { startServer } from './startServer.mjs';

function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

try {
  const server = await startServer(readConfig(process.env));
  await waitForShutdownSignal();
  await server.close();
} catch (error) {
  reportFatalError(error);
}
