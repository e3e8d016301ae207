import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useHaptics } from '../../shared/hooks/useHaptics';

/** Announces `message` and plays the haptic `effectName`, on mount and when `message` changes. */
export function useCue(message, effectName) {
  const playHaptic = useHaptics();
  const playEffect = useEffectEvent(() => playHaptic(effectName));

  useEffect(() => {
    // Not queued as in useAnnouncement, because a breathing cue must be on time.
    AccessibilityInfo.announceForAccessibility(message);
    playEffect();
  }, [message]);
}
