import { memo } from 'react';

import { ActionVisual } from './ActionVisual';
import { BreathingVisual } from './BreathingVisual';
import { DelayVisual } from './DelayVisual';
import { ReframeVisual } from './ReframeVisual';

const VISUALS_BY_STEP_TYPE = {
  breathing: BreathingVisual,
  delay: DelayVisual,
  action: ActionVisual,
  reframe: ReframeVisual,
};

/** Takes the fields of a step as props. Memoized, because a render rebuilds the animated nodes. */
export const StepVisual = memo(function StepVisual(step) {
  const Visual = VISUALS_BY_STEP_TYPE[step.type];
  return <Visual step={step} />;
});
