import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDebouncedValue } from '../../shared/hooks/useDebouncedValue';
import { useReducedMotion } from '../../shared/hooks/useReducedMotion';

export const STEP_TRANSITION_MS = 350;

/** Tracks the step shown by the PagerView that receives `pagerRef`. */
export function useStepPager() {
  const pagerRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [stepIndex, setStepIndex] = useState(0);
  const [maxVisitedIndex, setMaxVisitedIndex] = useState(0);
  const settledIndex = useDebouncedValue(stepIndex, STEP_TRANSITION_MS);

  function showStep(index) {
    Keyboard.dismiss();
    setStepIndex(index);
    setMaxVisitedIndex(Math.max(maxVisitedIndex, index));
    if (isMotionReduced) {
      pagerRef.current.setPageWithoutAnimation(index);
    } else {
      pagerRef.current.setPage(index);
    }
  }

  return {
    pagerRef,
    stepIndex,
    maxVisitedIndex,
    isTransitioning: settledIndex !== stepIndex,
    showStep,
  };
}
