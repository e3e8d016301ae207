import { createServer } from 'vite';

import { readConfig } from '../server/config.mjs';
import { startServer } from '../server/startServer.mjs';
import { startFakeServer } from './beacon/startFakeServer.mjs';
import { createBeaconProxy, VITE_CONFIG } from './viteConfig.mjs';

const DEFAULT_PORT = 5173;
const HOST = '127.0.0.1';

const beacon = process.env.DATABASE_URL
  ? await startServer(readConfig({ LOG_LEVEL: 'warn', ...process.env, HOST, PORT: '0' }))
  : await startFakeServer({ environment: process.env });

const server = await createServer({
  ...VITE_CONFIG,
  server: {
    host: HOST,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    strictPort: true,
    proxy: createBeaconProxy(beacon.url),
  },
});
await server.listen();
server.printUrls();
console.log(`Beacon: ${process.env.DATABASE_URL ? 'PostgreSQL' : 'sample signals in memory'}`);
