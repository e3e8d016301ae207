import { createAppStore } from '../../src/services/store/createAppStore';
import { NOW } from '../factories/time';
import { createFakeServices } from '../fakes/createFakeServices';
import { writeStoredRecords } from './storedRecords';

/** Returns fake services with `records` in storage. Other options replace the named service. */
export async function createTestServices({ records, now = NOW, ...overrides } = {}) {
  const services = createFakeServices({ now, ...overrides });
  if (records !== undefined) {
    await writeStoredRecords(services.storage, records);
  }
  return services;
}

/** Returns the real store, loaded from fake services. Takes the options of createTestServices. */
export async function createTestStore(options) {
  const services = await createTestServices(options);
  const store = createAppStore(services);
  await store.getState().hydrateStore();
  return { store, services, actions: store.getState(), getRecords: () => store.getState().records };
}
