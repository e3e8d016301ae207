import {
  buildCachedEntitlement,
  buildPurchase,
  createSubscribedBilling,
} from '../../../test/factories/premium';
import { buildProfile } from '../../../test/factories/profiles';
import { NOW } from '../../../test/factories/time';
import { createTestServices } from '../../../test/support/createTestStore';
import { createAppStore } from '../store/createAppStore';
import { selectCachedEntitlement } from '../store/slices/premiumSlice';
import { startEntitlementSync } from './startEntitlementSync';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startSync(options) {
  const services = await createTestServices({ records: { profile: buildProfile() }, ...options });
  const store = createAppStore(services);
  const stopSync = startEntitlementSync({ store, services });
  await store.getState().hydrateStore();
  await flushPromises();
  return { ...services, stopSync, getCache: () => selectCachedEntitlement(store.getState()) };
}

test('caches a subscription after launch', async () => {
  const { getCache } = await startSync({ billing: createSubscribedBilling() });

  expect(getCache()).toEqual({ productId: 'app.landfall.premium.yearly', premiumCheckedAt: NOW });
});

test('clears an ended subscription on return to the foreground', async () => {
  const { appState, billing, getCache } = await startSync({ billing: createSubscribedBilling() });
  billing.setPurchases([]);

  appState.setState('active');
  await flushPromises();

  expect(getCache()).toBeNull();
});

test('caches a purchase from outside the app', async () => {
  const { billing, getCache } = await startSync();
  billing.setPurchases([buildPurchase()]);

  billing.emitPurchasesChanged();
  await flushPromises();

  expect(getCache()).toEqual(buildCachedEntitlement());
});

test('leaves storage empty for a subscriber without a profile', async () => {
  const { appState, storage } = await startSync({
    records: {},
    billing: createSubscribedBilling(),
  });

  appState.setState('active');
  await flushPromises();

  expect(storage.getValues()).toEqual({});
});

test('ignores events after it is stopped', async () => {
  const { appState, billing, getCache, stopSync } = await startSync();
  billing.setPurchases([buildPurchase()]);
  stopSync();

  appState.setState('active');
  billing.emitPurchasesChanged();
  await flushPromises();

  expect(getCache()).toBeNull();
});
