import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { calculateFieldOffset } from './calculateFieldOffset';

const ViewportContext = createContext(null);

/**
 * A ScrollView, or another `component` with its props, whose fields can call `useKeepInView`.
 * `topInset` is the height of a header that covers it.
 */
export function FormScrollView({
  ref,
  component: Scroller = ScrollView,
  topInset = 0,
  ...scrollProps
}) {
  const scrollRef = useRef(null);
  const [{ height }, handleLayout] = useLayoutSize({ height: Infinity });
  const viewport = useMemo(() => ({ scrollRef, height, topInset }), [height, topInset]);
  useImperativeHandle(ref, () => scrollRef.current, []);

  return (
    <ViewportContext value={viewport}>
      <Scroller ref={scrollRef} onLayout={handleLayout} {...scrollProps} />
    </ViewportContext>
  );
}

/**
 * Returns the props of a field's outer View, which the enclosing FormScrollView keeps visible while
 * `isFocused`. The system reveals only the input, without its label and error, and leaves it under
 * the ScrollFade.
 */
export function useKeepInView({ isFocused, hasError }) {
  const viewport = useContext(ViewportContext);
  const isMotionReduced = useReducedMotion();
  const ref = useRef(null);
  const [layout, onLayout] = useLayoutSize(null);
  // Returning to the error after each added or deleted line would hide the caret of a long text.
  const trackedLayout = hasError ? null : layout;
  const isActive = isFocused && viewport !== null;
  const viewportHeight = viewport?.height;
  const previousViewportHeight = useRef(viewportHeight);

  const scrollToField = useEffectEvent(() => {
    const scrollView = viewport.scrollRef.current;
    ref.current.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const offset = scrollView.scrollTop;
      const y = calculateFieldOffset({ top, height, hasError }, { ...viewport, offset });
      if (y !== offset) {
        scrollView.scrollTo({ y, animated: !isMotionReduced });
      }
    });
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    scrollToField();
    // iOS limits scrollTo by the viewport's current height, which shrinks as the keyboard slides in.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToField());
    return () => subscription.remove();
  }, [hasError, isActive, trackedLayout]);

  useEffect(() => {
    // Android's Back closes the keyboard and keeps the focus, so a growing viewport must not scroll.
    if (isActive && viewportHeight < previousViewportHeight.current) {
      scrollToField();
    }
    previousViewportHeight.current = viewportHeight;
  }, [isActive, viewportHeight]);

  return { ref, onLayout };
}
