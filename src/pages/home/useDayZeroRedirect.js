import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectDayZeroPrompt, selectProfile } from '../../services/store/slices/profileSlice';
import { isDayZeroPromptDue } from '../../shared/domain/dayZero';
import { useClockValue } from '../../shared/hooks/clockHooks';

/** Opens the Day 0 page when it is due and this page is focused, so it never covers another task. */
export function useDayZeroRedirect() {
  const navigation = useNavigation();
  const profile = useAppStore(selectProfile);
  const dayZeroPrompt = useAppStore(selectDayZeroPrompt);
  const isDue = useClockValue(now => isDayZeroPromptDue({ profile, dayZeroPrompt }, now));
  // Focus returns before the dismissal is stored, and that write can fail.
  const openedPrompt = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (isDue && openedPrompt.current !== dayZeroPrompt) {
        openedPrompt.current = dayZeroPrompt;
        navigation.navigate('DayZero', { quitAt: dayZeroPrompt.quitAt });
      }
    }, [isDue, dayZeroPrompt, navigation]),
  );
}
