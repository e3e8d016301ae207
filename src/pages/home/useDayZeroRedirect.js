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
  // `isDue` is still true when focus returns: the dismissal is stored later, and that can fail.
  const wasDue = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isDue && !wasDue.current) {
        navigation.navigate('DayZero');
      }
      wasDue.current = isDue;
    }, [isDue, navigation]),
  );
}
