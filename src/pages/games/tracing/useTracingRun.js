import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, useAnimatedValue } from 'react-native';
import { createStore } from 'zustand';

import {
  advanceRun,
  getMultiplier,
  getPrecision,
  getRunResult,
  getTargetDistance,
  INITIAL_RUN,
} from '../../../shared/domain/games/tracingRun';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { useServices } from '../../../shared/hooks/useServices';

const SAMPLE_INTERVAL_MS = 50;

/** Animates `distance` on the native driver from `startMs` to the end of `course`. */
function startTargetAnimation(distance, course, startMs) {
  const duration = course.durationMs - startMs;
  const fromValue = getTargetDistance(course, startMs);
  const toValue = getTargetDistance(course, course.durationMs);
  const easing = fraction =>
    (getTargetDistance(course, startMs + fraction * duration) - fromValue) / (toValue - fromValue);

  distance.setValue(fromValue);
  Animated.timing(distance, { toValue, duration, easing, useNativeDriver: true }).start();
}

/**
 * Runs `course` and passes its result to `onFinish`. `status` is 'waiting' (for a touch on the
 * target), 'running' or 'paused', and is the only React state: the target follows the animated
 * `distance`, and leaf components subscribe to `runStore`.
 */
export function useTracingRun(course, onFinish) {
  const { clock } = useServices();
  const playHaptic = useHaptics();
  const [status, setStatus] = useState('waiting');
  const [runStore] = useState(() => createStore(() => INITIAL_RUN));
  const distance = useAnimatedValue(0);
  const pointerRef = useRef(null);

  const recordSample = useEffectEvent(elapsedMs => {
    const previousRun = runStore.getState();
    const run = advanceRun(course, previousRun, { elapsedMs, pointer: pointerRef.current });
    runStore.setState(run);
    if (run.elapsedMs === course.durationMs) {
      onFinish(getRunResult(run));
    } else if (previousRun.isOnTarget && !run.isOnTarget) {
      playHaptic('impact');
    } else if (getMultiplier(run) > getMultiplier(previousRun)) {
      playHaptic('selection');
    }
  });

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    const startMs = runStore.getState().elapsedMs;
    const originTime = clock.getMonotonicTime() - startMs;
    startTargetAnimation(distance, course, startMs);
    const intervalId = setInterval(() => {
      const elapsedMs = clock.getMonotonicTime() - originTime;
      if (elapsedMs >= course.durationMs) {
        clearInterval(intervalId);
      }
      recordSample(elapsedMs);
    }, SAMPLE_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      // setValue also stops the animation.
      distance.setValue(getTargetDistance(course, runStore.getState().elapsedMs));
    };
  }, [clock, course, distance, runStore, status]);

  return {
    status,
    runStore,
    distance,
    pauseRun: () => setStatus('paused'),
    resumeRun: () => setStatus('waiting'),
    /** `pointer` is `{ x, y }` in field units, or null while nothing touches the field. */
    setPointer(pointer) {
      pointerRef.current = pointer;
      if (
        status === 'waiting' &&
        getPrecision(course, runStore.getState().elapsedMs, pointer) > 0
      ) {
        setStatus('running');
      }
    },
  };
}
