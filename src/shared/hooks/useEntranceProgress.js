import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** Returns an animated value that eases from 0 to 1 after mount, or is 1 with reduced motion. */
export function useEntranceProgress(durationMs) {
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
