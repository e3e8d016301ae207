import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectCachedEntitlement } from '../../services/store/slices/premiumSlice';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useHaptics } from '../../shared/hooks/useHaptics';

/** Returns why a purchase that exists has not unlocked Premium, or null if none exists. */
function selectLockStatus(state) {
  if (state.hasPendingPurchase) {
    return 'pending';
  }
  return selectCachedEntitlement(state) === null ? null : 'cacheExpired';
}

/** Runs one purchase or restore at a time while Premium is locked. StatusNotice shows `status`. */
export function useCheckout() {
  const purchasePremium = useAppStore(state => state.purchasePremium);
  const restorePremium = useAppStore(state => state.restorePremium);
  const lockStatus = useAppStore(selectLockStatus);
  const playHaptic = useHaptics();
  const [lastRequest, setLastRequest] = useState({ type: null, status: null });

  const [runRequest, isRunning] = useAsyncAction(async (type, sendRequest) => {
    setLastRequest({ type, status: null });
    const status = await sendRequest();
    setLastRequest({ type, status });
    if (status === 'active') {
      playHaptic('success');
    }
  });

  return {
    // A restore reports a pending purchase as 'inactive'.
    status: lockStatus === 'pending' ? lockStatus : (lastRequest.status ?? lockStatus),
    needsRestore: lockStatus === 'cacheExpired' || lastRequest.status === 'saveFailed',
    isPurchasing: isRunning && lastRequest.type === 'purchase',
    isRestoring: isRunning && lastRequest.type === 'restore',
    purchaseProduct: productId => runRequest('purchase', () => purchasePremium(productId)),
    restorePurchases: () => runRequest('restore', restorePremium),
  };
}
