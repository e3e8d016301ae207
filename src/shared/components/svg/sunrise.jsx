import { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';

const PALETTE = {
  sun: '#FFF0CC',
  farRidge: { topColor: '#6B4396', bottomColor: '#3A2A72' },
  snow: '#C9A6DE',
  nearRidge: { topColor: '#33276E', bottomColor: '#1E1B52' },
  ground: '#1A1848',
};

const FAR_RIDGE_PATH =
  'M-195 38L-166 18L-134 44L-92 0L-62 36L-44 26L-6 58L34 36L50 44L90 8L134 50L168 24L195 42V134H-195Z';
const SNOW_PATH = 'M-92 0L-79 16L-88 13L-94 22L-98 6ZM90 8L104 21L94 19L88 27L84 13Z';
const NEAR_RIDGE_PATH = 'M-195 58L-134 70L-88 52L-40 76L4 82L62 58L134 80L195 62V134H-195Z';
const GROUND_PATH = 'M-195 114Q0 70 195 114V135H-195Z';

export const SUNRISE_SKY_COLORS = ['#14154A', '#43308A', '#C2608F', '#FF9A76'];

/** SVG part: the sun and its halo, centered on (0, `y`). */
export function Sun({ y = 0 }) {
  return (
    <>
      <Glow y={y} radiusX={110} color={colors.amber} opacity={0.85} />
      <Circle cy={y} r={32} fill={PALETTE.sun} />
    </>
  );
}

/** SVG part: mountains from x = -195 to 195 and y = 0 to 134, with a pass at x = 0. */
export function SunriseRidges({ groundColor }) {
  return (
    <>
      <GradientPath d={FAR_RIDGE_PATH} {...PALETTE.farRidge} />
      <Path d={SNOW_PATH} fill={PALETTE.snow} fillOpacity={0.6} />
      <GradientPath d={NEAR_RIDGE_PATH} {...PALETTE.nearRidge} />
      <GradientPath d={GROUND_PATH} topColor={PALETTE.ground} bottomColor={groundColor} />
    </>
  );
}
