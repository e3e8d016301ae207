import { MONTHS_PER_YEAR, MS_PER_DAY } from '../utils/calendar';
import { removeFloatError } from '../utils/numbers';

export const MONTHLY_PRODUCT_ID = 'app.landfall.premium.monthly';
export const YEARLY_PRODUCT_ID = 'app.landfall.premium.yearly';
/** In display order. */
export const PRODUCT_IDS = [YEARLY_PRODUCT_ID, MONTHLY_PRODUCT_ID];

export const ENTITLEMENT_CACHE_DAYS = 14;

/** The age is absolute, so that setting the clock back cannot extend the cache indefinitely. */
export function isEntitlementValid(cachedEntitlement, now) {
  return (
    cachedEntitlement !== null &&
    Math.abs(now - cachedEntitlement.premiumCheckedAt) <= ENTITLEMENT_CACHE_DAYS * MS_PER_DAY
  );
}

/**
 * Returns the percentage that the yearly product saves over 12 monthly payments, rounded down.
 * Returns 0 if it saves nothing or if `products` lacks either product.
 */
export function calculateYearlySavingPercentage(products) {
  const monthlyProduct = products.find(product => product.id === MONTHLY_PRODUCT_ID);
  const yearlyProduct = products.find(product => product.id === YEARLY_PRODUCT_ID);
  if (!monthlyProduct || !yearlyProduct) {
    return 0;
  }
  const percentage = 100 * (1 - yearlyProduct.price / (monthlyProduct.price * MONTHS_PER_YEAR));
  // Floating-point error would floor an exact 20 to 19.
  return Math.max(0, Math.floor(removeFloatError(percentage)));
}
