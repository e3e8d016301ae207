import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';
import { useServices } from '../../../shared/hooks/useServices';
import { createRange } from '../../../shared/utils/arrays';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../shared/utils/calendar';
import { clampNumber } from '../../../shared/utils/numbers';
import { subscribeToClock } from '../../../shared/utils/subscribeToClock';

// The native driver interpolates only linearly, so a curve is sampled at these fractions.
const SAMPLE_COUNT = 60;
const SAMPLE_FRACTIONS = createRange(SAMPLE_COUNT + 1).map(index => index / SAMPLE_COUNT);
const REDUCED_MOTION_FRACTION = 0.25;

/**
 * Drives the visual of a step from one native animation, which is resynchronized with the clock on
 * return to the foreground. Returns:
 * - `progress`, an animated value from 0 at `startedAt` to 1 at `endsAt`;
 * - `createLoop(periodMs, getValue)`, which returns a style value that repeats `getValue(fraction)`
 *   for `fraction` from 0 to 1.
 * With reduced motion, `progress` changes once a second and loops are constant.
 */
export function useStepAnimation({ startedAt, endsAt }) {
  const services = useServices();
  const isMotionReduced = useReducedMotion();
  const elapsedTime = useAnimatedValue(0);
  const durationMs = endsAt - startedAt;

  useFocusEffect(
    useCallback(() => {
      function synchronizeAnimation() {
        const elapsedMs = clampNumber(services.clock.getTimestamp() - startedAt, 0, durationMs);
        elapsedTime.setValue(elapsedMs);
        if (!isMotionReduced) {
          Animated.timing(elapsedTime, {
            toValue: durationMs,
            duration: durationMs - elapsedMs,
            easing: Easing.linear,
            useNativeDriver: true,
          }).start();
        }
      }

      synchronizeAnimation();
      const intervalMs = isMotionReduced ? MS_PER_SECOND : MS_PER_MINUTE;
      const unsubscribe = subscribeToClock(services, intervalMs, synchronizeAnimation);
      return () => {
        unsubscribe();
        elapsedTime.stopAnimation();
      };
    }, [services, isMotionReduced, elapsedTime, startedAt, durationMs]),
  );

  function createLoop(periodMs, getValue) {
    if (isMotionReduced) {
      return getValue(REDUCED_MOTION_FRACTION);
    }
    return Animated.modulo(elapsedTime, periodMs).interpolate({
      inputRange: SAMPLE_FRACTIONS.map(fraction => fraction * periodMs),
      outputRange: SAMPLE_FRACTIONS.map(fraction => getValue(fraction)),
    });
  }

  return {
    progress: elapsedTime.interpolate({ inputRange: [0, durationMs], outputRange: [0, 1] }),
    createLoop,
  };
}
