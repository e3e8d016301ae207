import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useHaptics } from '../../shared/hooks/useHaptics';

/** Announces `message` and plays the haptic `effectName`, on mount and when `message` changes. */
export function useCue(message, effectName) {
  const playHaptic = useHaptics();
  const playEffect = useEffectEvent(() => playHaptic(effectName));

  useAnnouncement(message);
  useEffect(() => {
    playEffect();
  }, [message]);
}
