import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Keeps the display on while the calling component is mounted in the focused screen. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();

  // useFocusEffect would run the previous screen's cleanup after the next screen's activation.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isFocused, keepAwake]);
}
