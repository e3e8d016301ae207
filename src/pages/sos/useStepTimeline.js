import { useState } from 'react';

import { getTotalDurationMs, locateSegment } from '../../shared/domain/sosTimeline';
import { useClockValue } from '../../shared/hooks/useNow';
import { useServices } from '../../shared/hooks/useServices';

/** A session starts between clock ticks, so this interval bounds how late a cue can be. */
export const TICK_INTERVAL_MS = 200;

/**
 * Runs `steps` from `startedAt`. `currentStep` is the step with the fields of `locateSegment`, or
 * null after the last step.
 */
export function useStepTimeline(steps, startedAt) {
  const { clock } = useServices();
  const [timelineStart, setTimelineStart] = useState(startedAt);
  const position = useClockValue(now => locateSegment(steps, timelineStart, now), TICK_INTERVAL_MS);

  function skipStep() {
    const completedMs = getTotalDurationMs(steps.slice(0, position.index + 1));
    setTimelineStart(clock.getTimestamp() - completedMs);
  }

  return { currentStep: position && { ...steps[position.index], ...position }, skipStep };
}
