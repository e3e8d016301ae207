import { isDayZeroPromptDue } from '../../../shared/domain/dayZero';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { selectDayZeroPrompt, selectProfile } from '../slices/profileSlice';
import { useAppStore } from './useAppStore';

export function useIsDayZeroPromptDue() {
  const profile = useAppStore(selectProfile);
  const dayZeroPrompt = useAppStore(selectDayZeroPrompt);
  return useClockValue(now => isDayZeroPromptDue({ profile, dayZeroPrompt }, now));
}
