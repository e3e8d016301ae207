import { YEARLY_PRODUCT_ID } from '../../src/shared/domain/premium';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { NOW } from './time';

export function buildPurchase(overrides) {
  return { productId: YEARLY_PRODUCT_ID, state: 'purchased', ...overrides };
}

export function buildCachedEntitlement(overrides) {
  return { productId: YEARLY_PRODUCT_ID, premiumCheckedAt: NOW, ...overrides };
}

/** Returns a fake billing service whose account has the yearly subscription. */
export function createSubscribedBilling() {
  return createFakeBilling({ initialPurchases: [buildPurchase()] });
}
