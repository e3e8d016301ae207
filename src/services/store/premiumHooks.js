import { isEntitlementValid } from '../../shared/domain/premium';
import { useClockValue } from '../../shared/hooks/useNow';
import { selectCachedEntitlement } from './premiumSlice';
import { useAppStore } from './StoreContext';

/** The gate of every Premium benefit. It re-renders when the cached entitlement expires. */
export function useIsPremium() {
  const cachedEntitlement = useAppStore(selectCachedEntitlement);
  return useClockValue(now => isEntitlementValid(cachedEntitlement, now));
}
