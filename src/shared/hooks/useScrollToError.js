import { useRef } from 'react';

import { useReducedMotion } from './useReducedMotion';

/**
 * Scrolls a form to its first invalid field. Pass `scrollRef` to the ScrollView, and call
 * `recordFieldLayout` from the `onLayout` of each field, which must be the ScrollView's child.
 */
export function useScrollToError() {
  const scrollRef = useRef(null);
  const offsetsByName = useRef({});
  const isMotionReduced = useReducedMotion();

  return {
    scrollRef,
    recordFieldLayout(name, event) {
      offsetsByName.current[name] = event.nativeEvent.layout.y;
    },
    scrollToError(errors) {
      const offsets = Object.keys(errors).map(name => offsetsByName.current[name]);
      scrollRef.current.scrollTo({ y: Math.min(...offsets), animated: !isMotionReduced });
    },
  };
}
