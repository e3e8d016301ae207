import { createContext, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { spacing } from '../theme';

const ScrollRefContext = createContext(null);

/** A ScrollView whose descendants can call `useScrollIntoView`. */
export function FormScrollView({ ref, ...scrollProps }) {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);

  return (
    <ScrollRefContext value={scrollRef}>
      <ScrollView ref={scrollRef} {...scrollProps} />
    </ScrollRefContext>
  );
}

/**
 * Returns a ref for a View. When `isEnabled` becomes true, the enclosing FormScrollView, if there
 * is one, scrolls that View to its top.
 */
export function useScrollIntoView(isEnabled) {
  const scrollRef = useContext(ScrollRefContext);
  const viewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isEnabled && scrollRef !== null) {
      const scrollView = scrollRef.current;
      viewRef.current.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
        scrollView.scrollTo({ y: Math.max(0, top - spacing.sm), animated: !isMotionReduced }),
      );
    }
  }, [isEnabled, isMotionReduced, scrollRef]);

  return viewRef;
}
