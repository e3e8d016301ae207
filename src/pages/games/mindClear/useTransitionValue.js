import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';

const DURATION_MS = 180;

/** Returns an animated value that eases to `toValue` `delayMs` after it changes. */
export function useTransitionValue(toValue, delayMs = 0) {
  const isMotionReduced = useReducedMotion();
  const value = useAnimatedValue(toValue);

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      delay: isMotionReduced ? 0 : delayMs,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [delayMs, isMotionReduced, toValue, value]);

  return value;
}
