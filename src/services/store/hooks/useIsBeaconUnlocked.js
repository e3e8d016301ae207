import { isBeaconUnlocked } from '../../../shared/domain/beacon/beacon';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { selectProfile } from '../slices/profileSlice';
import { useAppStore } from './useAppStore';

export function useIsBeaconUnlocked() {
  const profile = useAppStore(selectProfile);
  return useClockValue(now => isBeaconUnlocked(profile, now));
}
