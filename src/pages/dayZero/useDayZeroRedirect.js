import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useIsDayZeroPromptDue } from '../../services/store/hooks/useIsDayZeroPromptDue';

/** Opens the Day 0 page when it is due and the calling route is focused, so it covers no task. */
export function useDayZeroRedirect() {
  const navigation = useNavigation();
  const isDue = useIsDayZeroPromptDue();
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
