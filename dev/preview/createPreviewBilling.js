import { createFakeBilling } from '../../test/fakes/createFakeBilling';

const STORAGE_KEY = 'landfall.purchases';

/** Returns a fake billing service whose purchases survive a reload. */
export function createPreviewBilling({ platform }) {
  return createFakeBilling({
    platform,
    initialPurchases: JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'),
    onChange: purchases => localStorage.setItem(STORAGE_KEY, JSON.stringify(purchases)),
  });
}
