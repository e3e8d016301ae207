import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Drawing } from '../../../shared/components/svg/Drawing';
import { Glow } from '../../../shared/components/svg/Glow';
import { buildCirclesPath } from '../../../shared/components/svg/pathData';
import { colors } from '../../../shared/theme';

const RINGS_PATH = buildCirclesPath([50, 96].map(radius => [0, 0, radius]));
const AXES_PATH = 'M-136 0H-50M50 0H136M0-136V-50M0 50V136';
const TICK_RADIUS = 143;
const TICK_SPACING = (2 * Math.PI * TICK_RADIUS) / 72;

/** The static background of the stimuli. It fills its square parent. */
export const Radar = memo(function Radar() {
  return (
    <Drawing viewBox="-150 -150 300 300">
      <Circle r={149} fill={colors.tabBar} />
      <Glow radiusX={149} color={colors.blue} opacity={0.2} />
      <G fill="none" stroke={colors.blue} strokeOpacity={0.45}>
        <Path d={RINGS_PATH + AXES_PATH} strokeOpacity={0.18} />
        <Circle r={TICK_RADIUS} strokeWidth={5} strokeDasharray={[1, TICK_SPACING - 1]} />
        <Circle r={149} strokeWidth={1.5} />
      </G>
    </Drawing>
  );
});
