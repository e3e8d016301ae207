import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useReducer, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { MS_PER_MINUTE, toLocalDate } from '../utils/calendar';
import { subscribeToClock } from '../utils/subscribeToClock';
import { useServices } from './useServices';

/**
 * Returns `getValue(now)` for the time of this render. While the screen is focused, the value is
 * checked every `intervalMs` and on return to the screen or the foreground, and the component
 * re-renders only if it differs shallowly.
 */
export function useClockValue(getValue, intervalMs = MS_PER_MINUTE) {
  const services = useServices();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  const value = getValue(services.clock.getTimestamp());
  const lastRender = useRef(null);
  const hasSubscribedBefore = useRef(false);

  useLayoutEffect(() => {
    lastRender.current = { value, getValue };
  });

  useFocusEffect(
    useCallback(() => {
      function renderIfChanged() {
        const nextValue = lastRender.current.getValue(services.clock.getTimestamp());
        if (!shallow(nextValue, lastRender.current.value)) {
          forceRender();
        }
      }

      if (hasSubscribedBefore.current) {
        renderIfChanged();
      }
      hasSubscribedBefore.current = true;
      return subscribeToClock(services, intervalMs, renderIfChanged);
    }, [services, intervalMs]),
  );

  return value;
}

/** Returns the current timestamp and re-renders every `intervalMs`. Use it in leaf components. */
export function useNow(intervalMs) {
  return useClockValue(now => now, intervalMs);
}

/** Returns the local date and re-renders when it changes. */
export function useToday() {
  return useClockValue(now => toLocalDate(now));
}
