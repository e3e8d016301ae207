import { buildApp } from '../../server/buildApp.mjs';
import { readLimits } from '../../server/config.mjs';
import { createMemoryRepository } from './createMemoryRepository.mjs';
import { insertSampleSignals } from './sampleSignals.mjs';

/** Serves the real routes over sample signals in memory, with the limits in `environment`. */
export async function startFakeServer({ environment }) {
  // createPreviewBeaconClient expects the real time, as on the real server.
  const clock = { getTimestamp: Date.now };
  const repository = createMemoryRepository();
  await insertSampleSignals(repository, clock.getTimestamp());
  const limits = readLimits(environment);
  const app = await buildApp({ repository, clock, limits, logLevel: 'error' });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
