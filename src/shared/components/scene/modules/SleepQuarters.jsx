import { G, Path } from 'react-native-svg';

import { Glow } from '../../svg/Glow';
import { buildCirclesPath, buildRectanglesPath, repeatShape } from '../../svg/pathData';
import { getHullColors, PALETTE } from '../palette';

const WINDOW_COLOR = '#3F8FE8';
const UNDERCARRIAGE_SHAPE = 'm-13 10.5h26q-2 3-4 3.2l1 3.3h-3l-1-3h-12l-1 3h-3l1-3.3q-2-.2-4-3.2z';
/** `x` is a cabin's center and `y` its top. */
const CABINS = [
  { minLevel: 0, x: 0, y: -17 },
  { minLevel: 2, x: 29, y: -17 },
  { minLevel: 3, x: 14.5, y: -32 },
  { minLevel: 4, x: -29, y: -17 },
  { minLevel: 5, x: -14.5, y: -32 },
];

/** Stacked cabins: one toppled, then one more at each level, and a moon sign on the last. */
export function SleepQuarters({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const cabins = CABINS.filter(({ minLevel }) => minLevel <= level);
  // On iOS, react-native-svg keeps the previous matrix when `transform` becomes undefined.
  const transform = level > 0 ? 'rotate(0)' : 'translate(0 2) rotate(-12)';

  return (
    <G transform={transform}>
      {level > 0 && (
        <Glow
          x={level > 1 ? 10 : 0}
          y={-12}
          radiusX={34 + 6 * level}
          radiusY={32}
          color={color}
          opacity={0.55}
        />
      )}
      <Path d={buildRectanglesPath(cabins.map(({ x, y }) => [x - 14, y, 28, 14, 7]))} fill={hull} />
      <Path d={repeatShape(UNDERCARRIAGE_SHAPE, cabins)} fill={shade} />
      <Path
        d={buildRectanglesPath(cabins.map(({ x, y }) => [x - 9, y + 3.5, 12, 5, 2.5]))}
        fill={level > 0 ? WINDOW_COLOR : PALETTE.recess}
      />
      <Path
        d={buildCirclesPath(cabins.map(({ x, y }) => [x + 7.5, y + 6, 2]))}
        fill={level > 0 ? PALETTE.lamp : PALETTE.recess}
        stroke={shade}
        strokeWidth={0.8}
      />
      {level === 5 && (
        <Path d="M0-45a6.5 6.5 0 1 0 6.5 8A5.5 5.5 0 0 1 0-45z" fill={PALETTE.lamp} />
      )}
    </G>
  );
}
