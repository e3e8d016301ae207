import { G, Path } from 'react-native-svg';

import { createRange } from '../../../utils/arrays';
import { Glow } from '../../svg/Glow';
import {
  buildArchesPath,
  buildCirclesPath,
  buildRectanglesPath,
  repeatShape,
} from '../../svg/pathData';
import { getHullColors, PALETTE } from '../palette';

const BAY_COUNTS = [4, 4, 4, 6, 6, 8];
const BAY_WIDTH = 12;
const FLOOR_Y = -5;
const GLASS_COLOR = '#E0A052';
const GLASS_EDGE_COLOR = '#FFE9C2';
const CROP_COLOR = '#12876F';

const RIB_SHAPE = `m${-BAY_WIDTH / 2} 0v-19`;
const SEEDLING_SHAPE = 'q-4-1-4-5q3 0 4 4q0-5 4-6q1 5-4 7z';
const CROP_SHAPE = 'q-5-1-4.5-8q3 1 4.5 4q0-5 4-7q2 10-4 11z';
const TREE_CROWN_PATH = buildCirclesPath([
  [0, -24, 7],
  [-5, -18, 5.5],
  [5, -18, 5.5],
]);
const TREE_FRUIT_PATH = buildCirclesPath([
  [1, -26, 1.75],
  [-5, -19, 1.75],
  [5, -18, 1.75],
]);

function Atrium({ scale }) {
  return (
    <G transform={`scale(${scale})`}>
      <Path
        d={buildArchesPath([[0, FLOOR_Y, 14, 16]])}
        fill={PALETTE.lamp}
        stroke={PALETTE.sun}
        strokeWidth={1.4}
      />
      <Path d={`M-1-5v-14h2v14z${TREE_CROWN_PATH}`} fill={CROP_COLOR} />
      <Path d={TREE_FRUIT_PATH} fill={PALETTE.stripe} />
    </G>
  );
}

/** A greenhouse: empty, then seedlings, crops, a longer hall with fruit, an atrium, and two wings. */
export function TasteArray({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const halfWidth = (BAY_COUNTS[level] * BAY_WIDTH) / 2;
  const bays = createRange(BAY_COUNTS[level]).map(index => ({
    x: (index + 0.5) * BAY_WIDTH - halfWidth,
    y: FLOOR_Y,
  }));
  const roofPath = `M${-halfWidth - 2} ${FLOOR_Y}v-5a14 14 0 0 1 14-14H${halfWidth - 12}a14 14 0 0 1 14 14v5z`;

  return (
    <>
      {level > 0 && (
        <Glow y={-10} radiusX={halfWidth + 24} radiusY={34} color={color} opacity={0.6} />
      )}
      <Path
        d={roofPath + repeatShape(RIB_SHAPE, bays.slice(1))}
        fill={level > 0 ? GLASS_COLOR : PALETTE.recess}
        fillOpacity={level >= 2 ? 0.9 : 0.5}
        stroke={level > 0 ? GLASS_EDGE_COLOR : hull}
      />
      {level === 1 && <Path d={repeatShape(SEEDLING_SHAPE, bays)} fill={PALETTE.leafLight} />}
      {level >= 2 && <Path d={repeatShape(CROP_SHAPE, bays)} fill={CROP_COLOR} />}
      {level >= 3 && (
        <Path d={buildCirclesPath(bays.map(({ x }) => [x + 1, -10, 1.75]))} fill={PALETTE.stripe} />
      )}
      {level >= 4 && <Atrium scale={level === 5 ? 1.15 : 1} />}
      <Path
        d={buildRectanglesPath([[-halfWidth - 5, -6, 2 * halfWidth + 10, 6, 2.5]])}
        fill={hull}
      />
      <Path d={`M${-halfWidth - 4}-.5H${halfWidth + 4}`} stroke={shade} strokeWidth={2} />
    </>
  );
}
