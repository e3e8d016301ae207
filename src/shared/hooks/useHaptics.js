import { createContext, useCallback, useContext } from 'react';

import { useServices } from './useServices';

export const HapticsEnabledContext = createContext(true);

/** Returns `playHaptic(effectName)`, which does nothing while the user has haptics turned off. */
export function useHaptics() {
  const { haptics } = useServices();
  const isEnabled = useContext(HapticsEnabledContext);

  return useCallback(
    effectName => {
      if (isEnabled) {
        haptics.playEffect(effectName);
      }
    },
    [haptics, isEnabled],
  );
}
