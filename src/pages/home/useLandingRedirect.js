import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAppStore } from '../../services/store/StoreContext';
import { selectTaperRecords } from '../../services/store/taperSlice';
import { isLandingDue } from '../../shared/domain/taperCompletion';
import { useClockValue } from '../../shared/hooks/useNow';

/** Opens the Day 0 page when it is due and this page is focused, so it never covers another task. */
export function useLandingRedirect() {
  const navigation = useNavigation();
  const records = useAppStore(selectTaperRecords);
  const isDue = useClockValue(now => isLandingDue(records, now));
  const { landing } = records;
  // Focus returns before the dismissal is stored, and that write can fail.
  const openedLanding = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (isDue && openedLanding.current !== landing) {
        openedLanding.current = landing;
        navigation.navigate('Landing', { quitAt: landing.quitAt });
      }
    }, [isDue, landing, navigation]),
  );
}
