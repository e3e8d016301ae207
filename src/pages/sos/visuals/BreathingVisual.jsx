import { Easing } from 'react-native';
import { Circle } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { Text } from '../../../shared/components/Text';
import { BREATH_CYCLE_MS, getBreathPhase } from '../../../shared/domain/sos/sosTimeline';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { colors } from '../../../shared/theme';
import { MS_PER_SECOND } from '../../../shared/utils/calendar';
import { TICK_INTERVAL_MS } from '../tickInterval';
import { Sphere } from './gradients';
import { ProgressRing } from './ProgressRing';
import { useStepAnimation } from './useStepAnimation';
import { Layer, VisualFrame } from './VisualFrame';

const ORB_COLORS = ['#DDFFF8', colors.primary, '#2C7FC4'];
const easeInOut = Easing.inOut(Easing.sin);

/** Returns 0 when fully exhaled and 1 when fully inhaled. */
function getExpansion(cycleFraction) {
  const { name, fraction } = getBreathPhase(cycleFraction * BREATH_CYCLE_MS);
  return easeInOut({ inhale: fraction, hold: 1, exhale: 1 - fraction }[name]);
}

function PhaseCountdown({ startedAt }) {
  const remainingSeconds = useClockValue(
    now => Math.ceil(getBreathPhase(now - startedAt).remainingMs / MS_PER_SECOND),
    TICK_INTERVAL_MS,
  );
  return (
    <Text variant="display" color="textOnPrimary">
      {remainingSeconds}
    </Text>
  );
}

export function BreathingVisual({ step }) {
  const { progress, createLoop } = useStepAnimation(step);

  function getScaleStyle(minScale) {
    const scale = createLoop(
      BREATH_CYCLE_MS,
      fraction => minScale + (1 - minScale) * getExpansion(fraction),
    );
    return { transform: [{ scale }] };
  }

  return (
    <VisualFrame label="A light that grows as you breathe in and shrinks as you breathe out">
      <Layer style={getScaleStyle(0.7)}>
        <Glow radiusX={160} color={colors.primary} opacity={1} />
        <Circle r={126} fill="none" stroke={colors.primary} strokeOpacity={0.25} />
      </Layer>
      <Layer style={getScaleStyle(0.58)}>
        <Sphere r={100} stopColors={ORB_COLORS} />
      </Layer>
      <ProgressRing progress={progress} color={colors.primary} />
      <PhaseCountdown startedAt={step.startedAt} />
    </VisualFrame>
  );
}
