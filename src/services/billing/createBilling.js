import { PRODUCT_IDS } from '../../shared/domain/premium';

const STORES_BY_PLATFORM = {
  ios: {
    storeName: 'App Store',
    manageSubscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    storeName: 'Google Play',
    manageSubscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

function toEntitlement(purchases) {
  const activePurchase = purchases.find(purchase => purchase.state === 'purchased');
  if (activePurchase) {
    return { status: 'active', productId: activePurchase.productId };
  }
  return {
    status: 'inactive',
    hasPendingPurchase: purchases.some(purchase => purchase.state === 'pending'),
  };
}

/** Wraps the LandfallBilling native module. No method rejects: a failure is a result. */
export function createBilling({ billingModule, billingEvents, platform }) {
  /**
   * Resolves to `{ status: 'active', productId }`, `{ status: 'inactive', hasPendingPurchase }`,
   * or `{ status: 'unknown' }` when the app store gives no definite answer.
   */
  function getEntitlement() {
    return billingModule
      .getPurchases(PRODUCT_IDS)
      .then(toEntitlement, () => ({ status: 'unknown' }));
  }

  return {
    ...STORES_BY_PLATFORM[platform],
    getEntitlement,

    /** Resolves to the products on sale in the order of PRODUCT_IDS; empty after a failure. */
    async getProducts() {
      const products = await billingModule.getProducts(PRODUCT_IDS).catch(() => []);
      return PRODUCT_IDS.flatMap(id => products.filter(product => product.id === id));
    },

    /** Resolves to `{ status }` with 'purchased', 'pending', 'cancelled' or 'failed'. */
    purchase: productId =>
      billingModule.purchase(productId).then(
        status => ({ status }),
        error => ({ status: error.code === 'cancelled' ? 'cancelled' : 'failed' }),
      ),

    /** May prompt for sign-in. Resolves to an entitlement, or to `{ status: 'cancelled' }`. */
    async restore() {
      try {
        await billingModule.restore();
      } catch (error) {
        return { status: error.code === 'cancelled' ? 'cancelled' : 'unknown' };
      }
      return getEntitlement();
    },

    /** Calls `listener` when a transaction arrives from outside `purchase`. Returns `{ remove }`. */
    addChangeListener: listener => billingEvents.addListener('purchasesChanged', listener),
  };
}
