import { createServer } from 'vite';

import { VITE_CONFIG } from './viteConfig.mjs';

const DEFAULT_PORT = 5173;

const server = await createServer({
  ...VITE_CONFIG,
  server: { host: '127.0.0.1', port: Number(process.env.PORT ?? DEFAULT_PORT), strictPort: true },
});
await server.listen();
server.printUrls();
