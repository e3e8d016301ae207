import { Circle, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { colors } from '../../../shared/theme';
import { Canvas, CircularClip, Layer } from './Canvas';
import { SkyGradient } from './gradients';
import { NightSkyLayer } from './NightSkyLayer';
import { ProgressRing } from './ProgressRing';
import { useStepAnimation } from './useStepAnimation';

const PALETTE = {
  nightSky: ['#14154A', '#43308A', '#C2608F', '#FF9A76'],
  dawnSky: ['#3B3596', '#A75A9E', '#FFA77F', '#FFD9A0'],
  sun: '#FFF0CC',
  farRidge: { topColor: '#6B4396', bottomColor: '#3A2A72' },
  snow: '#C9A6DE',
  nearRidge: { topColor: '#33276E', bottomColor: '#1E1B52' },
  ground: { topColor: '#1A1848', bottomColor: '#0F1133' },
};

const FAR_RIDGE_PATH = 'M-134 44L-92 0L-62 36L-44 26L-6 58L34 36L50 44L90 8L134 50V134H-134Z';
const SNOW_PATH = 'M-92 0L-79 16L-88 13L-94 22L-98 6ZM90 8L104 21L94 19L88 27L84 13Z';
const NEAR_RIDGE_PATH = 'M-134 70L-88 52L-40 76L4 82L62 58L134 80V134H-134Z';
const GROUND_PATH = 'M-134 106Q0 78 134 106V134H-134Z';

export function ReframeVisual({ step }) {
  const { progress } = useStepAnimation(step);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [52, -22] });

  return (
    <Canvas label="The sun rising over mountains">
      <CircularClip>
        <NightSkyLayer stopColors={PALETTE.nightSky} />
        <Layer style={{ opacity: progress }}>
          <SkyGradient stopColors={PALETTE.dawnSky} />
        </Layer>
        <Layer style={{ transform: [{ translateY }] }}>
          <Glow radiusX={110} color={colors.amber} opacity={0.85} />
          <Circle r={32} fill={PALETTE.sun} />
        </Layer>
        <Layer>
          <GradientPath d={FAR_RIDGE_PATH} {...PALETTE.farRidge} />
          <Path d={SNOW_PATH} fill={PALETTE.snow} fillOpacity={0.6} />
          <GradientPath d={NEAR_RIDGE_PATH} {...PALETTE.nearRidge} />
          <GradientPath d={GROUND_PATH} {...PALETTE.ground} />
        </Layer>
      </CircularClip>
      <ProgressRing progress={progress} color={colors.violet} />
    </Canvas>
  );
}
