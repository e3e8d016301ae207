import { selectProfile } from '../../services/store/profileSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { isBeaconUnlocked } from '../../shared/domain/beacon';
import { useClockValue } from '../../shared/hooks/useNow';

export function useIsBeaconUnlocked() {
  const profile = useAppStore(selectProfile);
  return useClockValue(now => isBeaconUnlocked(profile, now));
}
