import { Sun, SUNRISE_SKY_COLORS, SunriseRidges } from '../../../shared/components/svg/sunrise';
import { colors } from '../../../shared/theme';
import { SkyGradient } from './gradients';
import { NightSkyLayer } from './NightSkyLayer';
import { ProgressRing } from './ProgressRing';
import { useStepAnimation } from './useStepAnimation';
import { CircularClip, Layer, VisualFrame } from './VisualFrame';

const DAWN_SKY_COLORS = ['#3B3596', '#A75A9E', '#FFA77F', '#FFD9A0'];
const GROUND_COLOR = '#0F1133';

export function ReframeVisual({ step }) {
  const { progress } = useStepAnimation(step);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [52, -22] });

  return (
    <VisualFrame label="The sun rising over mountains">
      <CircularClip>
        <NightSkyLayer stopColors={SUNRISE_SKY_COLORS} />
        <Layer style={{ opacity: progress }}>
          <SkyGradient stopColors={DAWN_SKY_COLORS} />
        </Layer>
        <Layer style={{ transform: [{ translateY }] }}>
          <Sun />
        </Layer>
        <Layer>
          <SunriseRidges groundColor={GROUND_COLOR} />
        </Layer>
      </CircularClip>
      <ProgressRing progress={progress} color={colors.violet} />
    </VisualFrame>
  );
}
