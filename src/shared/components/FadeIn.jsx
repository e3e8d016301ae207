import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';

const DURATION_MS = 260;

/** Fades its children in on mount while they rise by `offsetY` points. */
export function FadeIn({ offsetY = 12, style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
