import {
  buildCachedEntitlement,
  createSubscribedBilling,
} from '../../../../test/factories/premium';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';
import { YEARLY_PRODUCT_ID } from '../../../shared/domain/premium';
import { DEFAULT_RECORDS } from '../../../shared/domain/records/recordTypes';

const profile = buildProfile();
const cachedEntitlement = buildCachedEntitlement({ premiumCheckedAt: getTimestampDaysAgo(10) });

test('an active entitlement advances premiumCheckedAt', async () => {
  const { actions, getRecords } = await createTestStore({
    records: { profile, cachedEntitlement },
    billing: createSubscribedBilling(),
  });

  await actions.refreshEntitlement();

  expect(getRecords().cachedEntitlement.premiumCheckedAt).toBe(NOW);
});

test.each(['refreshEntitlement', 'restorePremium'])(
  '%s keeps the cache when the app store is unreachable',
  async actionName => {
    const { actions, getRecords, services } = await createTestStore({
      records: { profile, cachedEntitlement },
    });
    services.billing.setOnline(false);

    await actions[actionName]();

    expect(getRecords().cachedEntitlement).toEqual(cachedEntitlement);
  },
);

test('a refresh that started before a purchase cannot revoke it', async () => {
  const { actions, getRecords, services } = await createTestStore({ records: { profile } });
  let resolveEntitlement;
  services.billing.getEntitlement = () =>
    new Promise(resolve => {
      resolveEntitlement = resolve;
    });
  const refreshPromise = actions.refreshEntitlement();
  await actions.purchasePremium(YEARLY_PRODUCT_ID);

  resolveEntitlement({ status: 'inactive', hasPendingPurchase: false });
  await refreshPromise;

  expect(getRecords().cachedEntitlement).toEqual(buildCachedEntitlement());
});

test('a backup cannot grant the entitlement', async () => {
  const { actions, getRecords } = await createTestStore();

  await actions.restoreBackup({ records: { ...DEFAULT_RECORDS, cachedEntitlement } });

  expect(getRecords().cachedEntitlement).toBeNull();
});

test('a refresh in flight during deleteAllData stores nothing', async () => {
  const { actions, services } = await createTestStore({
    records: { profile },
    billing: createSubscribedBilling(),
  });

  await Promise.all([actions.refreshEntitlement(), actions.deleteAllData()]);

  expect(services.storage.getValues()).toEqual({});
});
