import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from 'playwright-core';
import { build, preview } from 'vite';

import { HIGH_LIMITS } from '../beacon/highLimits.mjs';
import { startFakeServer } from '../beacon/startFakeServer.mjs';
import { createBeaconProxy, VITE_CONFIG } from '../viteConfig.mjs';
import { createAppDriver } from './createAppDriver.mjs';
import { findChromium } from './findChromium.mjs';

// Phones draw text without hinting or subpixel antialiasing.
const CHROMIUM_ARGS = ['--font-render-hinting=none', '--disable-lcd-text'];

const DEFAULT_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  reducedMotion: 'reduce',
};

/**
 * Builds the preview, serves it on a free loopback port and starts Chromium. /beacon leads to the
 * server at `beaconUrl`, by default a fake one with sample signals.
 */
export async function launchPreview({ beaconUrl } = {}) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'landfall-preview-'));
  const config = {
    ...VITE_CONFIG,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
  };
  const executablePath = findChromium();
  await build(config);
  const fakeBeacon = beaconUrl ? null : await startFakeServer({ environment: HIGH_LIMITS });
  const proxy = createBeaconProxy(beaconUrl ?? fakeBeacon.url);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0, proxy } });
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });

  return {
    browser,

    /** Opens the app with empty storage or `fixture`. Other options go to `browser.newContext`. */
    async openApp({ fixture = 'new-install', ...contextOptions } = {}) {
      const context = await browser.newContext({ ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions });
      const app = createAppDriver(await context.newPage());
      await app.page.goto(`${server.resolvedUrls.local[0]}?fixture=${fixture}`);
      await app.waitForLaunch();
      return app;
    },

    async close() {
      await browser.close();
      await server.close();
      await fakeBeacon?.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
