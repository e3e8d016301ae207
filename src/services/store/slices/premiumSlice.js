const DEFINITE_STATUSES = ['active', 'inactive'];

export const selectCachedEntitlement = state => state.records.cachedEntitlement;

export function createPremiumSlice({ services, setState, updateRecords }) {
  let latestRequestId = 0;
  let lastAppliedRequestId = 0;

  /**
   * Caches the result of `requestEntitlement()` if it is definite and no later request has been
   * applied. Resolves to its status, or to 'saveFailed' if an active one could not be stored.
   */
  async function cacheEntitlement(requestEntitlement) {
    const requestId = ++latestRequestId;
    const { status, productId, hasPendingPurchase = false } = await requestEntitlement();
    if (!DEFINITE_STATUSES.includes(status) || requestId < lastAppliedRequestId) {
      return status;
    }

    lastAppliedRequestId = requestId;
    setState({ hasPendingPurchase });
    const isActive = status === 'active';
    const result = await updateRecords(({ profile, cachedEntitlement }, now) => {
      // `profile` is null if all data was deleted while the request was in flight.
      if (isActive && profile !== null) {
        return { cachedEntitlement: { productId, premiumCheckedAt: now } };
      }
      return cachedEntitlement === null ? null : { cachedEntitlement: null };
    });
    return isActive && !result.ok ? 'saveFailed' : status;
  }

  return {
    /** True while the app store lists a purchase that awaits payment. */
    hasPendingPurchase: false,

    refreshEntitlement: () => cacheEntitlement(services.billing.getEntitlement),

    /** Resolves to 'active', 'inactive', 'unknown', 'cancelled' or 'saveFailed'. */
    restorePremium: () => cacheEntitlement(services.billing.restore),

    /** Resolves to 'active', 'pending', 'cancelled', 'failed' or 'saveFailed'. */
    async purchasePremium(productId) {
      const { status } = await services.billing.purchase(productId);
      if (status !== 'purchased') {
        return status;
      }
      return cacheEntitlement(() => ({ status: 'active', productId }));
    },
  };
}
