import { Path } from 'react-native-svg';

import { createRange } from '../../utils/arrays';
import { GradientPath } from '../svg/GradientPath';
import { buildArchesPath } from '../svg/pathData';

const FOUNDATION_Y = 122;
const FLOOR_HEIGHT = 5;
/** `day` is the clean-day count at which a building appears. */
const BUILDINGS = [
  { day: 42, x: 336, radius: 9, height: 22 },
  { day: 55, x: 379, radius: 10, height: 23 },
  { day: 82, x: 326, radius: 3.5, height: 36 },
  { day: 115, x: 370, radius: 4, height: 40 },
  { day: 140, x: 128, radius: 4, height: 26 },
  { day: 165, x: 348, radius: 4, height: 42 },
  { day: 195, x: 138, radius: 4.5, height: 40 },
  { day: 220, x: 359, radius: 5, height: 54 },
  { day: 270, x: 149, radius: 4, height: 32 },
  { day: 345, x: 258, radius: 4.5, height: 30 },
];

function buildWindowsPath({ x, radius, height }) {
  return createRange(Math.ceil(height / FLOOR_HEIGHT))
    .map(floor => `M${x - radius / 2} ${FOUNDATION_Y - height + floor * FLOOR_HEIGHT}h${radius}`)
    .join('');
}

/** The skyline that rises behind the hills. */
export function Town({ dayCount, lighting }) {
  const buildings = BUILDINGS.filter(({ day }) => day <= dayCount);
  if (buildings.length === 0) {
    return null;
  }

  const arches = buildings.map(({ x, radius, height }) => [x, FOUNDATION_Y, radius, height]);
  return (
    <>
      <GradientPath
        d={buildArchesPath(arches)}
        topColor={lighting.cloud}
        bottomColor={lighting.mountainLight}
      />
      <Path
        d={buildings.map(buildWindowsPath).join('')}
        stroke={lighting.mountain}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </>
  );
}
