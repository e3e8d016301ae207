import { calculateQuitProgress } from '../../shared/domain/progress';
import { calculateSavings } from '../../shared/domain/savings';
import { useClockValue } from '../../shared/hooks/useNow';
import { selectLogEntries } from './logSlice';
import { selectProfile } from './profileSlice';
import { useAppStore } from './StoreContext';

/** Returns the result of `calculateQuitProgress`. The timer re-renders only when a counter moves. */
export function useProgress() {
  const profile = useAppStore(selectProfile);
  const logEntries = useAppStore(selectLogEntries);
  return useClockValue(now => calculateQuitProgress({ profile, logEntries }, now));
}

/** Returns the money saved in the current attempt, refreshed each minute while on screen. */
export function useSavings() {
  const profile = useAppStore(selectProfile);
  const logEntries = useAppStore(selectLogEntries);
  return useClockValue(now => calculateSavings({ profile, logEntries }, now));
}
