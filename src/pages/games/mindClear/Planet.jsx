import { Circle, G, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { buildCirclesPath } from '../../../shared/components/svg/pathData';
import { colors, gradients } from '../../../shared/theme';

const UNIT_RADIUS = 100;
const SURFACE_PATH = buildCirclesPath([[0, 0, UNIT_RADIUS]]);
const CRATERS_PATH = buildCirclesPath([
  [-42, -32, 15],
  [36, -40, 9],
  [48, -22, 5],
  [38, 34, 17],
  [-34, 38, 8],
  [-30, -82, 5],
]);

/** SVG part: the planet behind a sector's levels, with an atmosphere of `color`. */
export function Planet({ x, y, radius, color }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / UNIT_RADIUS})`}>
      <Glow y={-24} radiusX={125} radiusY={140} color={color} opacity={0.9} />
      <Circle cy={-1.5} r={UNIT_RADIUS} fill={color} fillOpacity={0.7} />
      <GradientPath d={SURFACE_PATH} topColor={gradients.accent[0]} bottomColor={colors.tabBar} />
      <Path d={CRATERS_PATH} fill={colors.background} fillOpacity={0.28} />
    </G>
  );
}
