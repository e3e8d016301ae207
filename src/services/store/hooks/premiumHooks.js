import { isEntitlementValid } from '../../../shared/domain/premium';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { selectCachedEntitlement } from '../slices/premiumSlice';
import { useAppStore } from './useAppStore';

/** The gate of every Premium benefit. It re-renders when the cached entitlement expires. */
export function useIsPremium() {
  const cachedEntitlement = useAppStore(selectCachedEntitlement);
  return useClockValue(now => isEntitlementValid(cachedEntitlement, now));
}
