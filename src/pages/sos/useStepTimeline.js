import { useState } from 'react';

import { getTotalDurationMs, locateSegment } from '../../shared/domain/sos/sosTimeline';
import { useClockValue } from '../../shared/hooks/clockHooks';
import { useDebouncedValue } from '../../shared/hooks/useDebouncedValue';
import { useServices } from '../../shared/hooks/useServices';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../shared/theme/doubleTap.mjs';
import { TICK_INTERVAL_MS } from './tickInterval';

/**
 * Runs `steps` from `startedAt`. `currentStep` is the step with the fields of `locateSegment`, or
 * null after the last step. `skipStep` ignores the second call of a double tap.
 */
export function useStepTimeline(steps, startedAt) {
  const { clock } = useServices();
  const [timelineStart, setTimelineStart] = useState(startedAt);
  const position = useClockValue(now => locateSegment(steps, timelineStart, now), TICK_INTERVAL_MS);
  const isTransitioning = useDebouncedValue(timelineStart, DOUBLE_TAP_TIMEOUT_MS) !== timelineStart;

  function skipStep() {
    if (isTransitioning) {
      return;
    }
    const completedMs = getTotalDurationMs(steps.slice(0, position.index + 1));
    setTimelineStart(clock.getTimestamp() - completedMs);
  }

  return { currentStep: position && { ...steps[position.index], ...position }, skipStep };
}
