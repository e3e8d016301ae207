import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';

// The .web extensions select the libraries' own browser files.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const VITE_CONFIG = {
  configFile: false,
  root: resolvePath('.'),
  cacheDir: resolvePath('../build/vite-cache'),
  plugins: [react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
};

/** Returns the Vite `proxy` option that serves `beaconUrl` at /beacon. */
export function createBeaconProxy(beaconUrl) {
  return { '/beacon/': { target: beaconUrl, rewrite: path => path.replace('/beacon', '') } };
}
