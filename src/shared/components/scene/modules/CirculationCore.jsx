import { Circle, G, Path } from 'react-native-svg';

import { Glow } from '../../svg/Glow';
import { buildCirclesPath, buildRectanglesPath } from '../../svg/pathData';
import { getHullColors, PALETTE } from '../palette';

const PYLON_HEIGHTS = [32, 32, 40, 48, 60, 72];
const CORE_SCALES = [0.9, 0.9, 0.95, 1, 1.05, 1.2];
const RING_COLOR = '#FFD6DC';
const HEART_PATH = 'M0 7c-10-6-8.5-13-3.5-13q2.5 0 3.5 2.5q1-2.5 3.5-2.5c5 0 6.5 7-3.5 13z';
// Each ring omits the arc that passes behind the tower.
const FIRST_RING_PATH = 'M-14.5 3a23 6.5-16 1 0 28-8';
const SECOND_RING_PATH = 'M-6 22a16 3.5-10 1 0 12-2';

function Core({ level, color, y }) {
  const { hull, shade } = getHullColors(level);
  return (
    <G transform={`translate(0 ${y}) scale(${CORE_SCALES[level]}) translate(0 -14)`}>
      {level > 0 && <Glow radiusX={44} color={color} opacity={0.8} />}
      <Circle r={13} fill={PALETTE.recess} stroke={hull} strokeWidth={3.5} />
      <Path d={HEART_PATH} fill={level > 0 ? color : shade} />
      {level >= 2 && (
        <Path
          d={FIRST_RING_PATH + (level >= 4 ? SECOND_RING_PATH : '')}
          stroke={RING_COLOR}
          strokeWidth={1.2}
        />
      )}
      {level === 5 && (
        <Path d={`M-3-14l3-16 3 16z${buildCirclesPath([[0, -29, 2]])}`} fill={hull} />
      )}
    </G>
  );
}

/** A reactor: unlit, then a lit core, a ring, a pump hall, a second ring, and a spire. */
export function CirculationCore({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const top = -PYLON_HEIGHTS[level];

  return (
    <>
      <Core level={level} color={color} y={top} />
      <Path d={`M-5 ${top}h10Q6-14 16 0h-32Q-6-14-5 ${top}z`} fill={hull} />
      <Path
        d={`M2 ${top}h3Q6-14 16 0H7Q3-14 2 ${top}z${buildRectanglesPath([
          [-8, top - 1, 16, 4, 2],
          [-18, -5, 36, 5, 2],
        ])}`}
        fill={shade}
      />
      <Path
        d={`M-1 ${top + 8}V-11`}
        stroke={level > 0 ? color : PALETTE.recess}
        strokeWidth={2.4}
      />
      {level >= 3 && (
        <>
          <Path
            d={
              buildRectanglesPath([[-23, -17, 46, 13, 5]]) +
              (level === 5 ? 'M-15-46h30l-5 7h-20z' : '')
            }
            fill={hull}
          />
          <Path
            d={buildCirclesPath([-14, -4.5, 4.5, 14].map(x => [x, -10.5, 2.75]))}
            fill={color}
            stroke={PALETTE.recess}
            strokeWidth={1.2}
          />
        </>
      )}
    </>
  );
}
