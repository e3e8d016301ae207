import { createContext, useContext, useId } from 'react';

import { DOUBLE_TAP_RADIUS, DOUBLE_TAP_TIMEOUT_MS } from '../theme/doubleTap.mjs';

/**
 * Returns `acceptPress(controlId, position)`, which is false for the second tap of a double tap
 * if another control has replaced the one that received the first. A press without a
 * `position` is always accepted.
 */
export function createPressFilter(clock) {
  let lastPress = null;

  return function acceptPress(controlId, { pageX, pageY } = {}) {
    const time = clock.getMonotonicTime();
    const isUnintended =
      lastPress !== null &&
      controlId !== lastPress.controlId &&
      time - lastPress.time < DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP_RADIUS;
    if (isUnintended) {
      return false;
    }
    lastPress = { controlId, time, pageX, pageY };
    return true;
  };
}

export const PressFilterContext = createContext(() => true);

/** Returns an `onPress` handler that ignores a double tap that began on another control. */
export function useDoubleTapGuard(onPress) {
  const acceptPress = useContext(PressFilterContext);
  const controlId = useId();

  return function handlePress(event) {
    return acceptPress(controlId, event?.nativeEvent) ? onPress?.(event) : undefined;
  };
}
