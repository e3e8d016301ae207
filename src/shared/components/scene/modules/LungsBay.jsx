import { G, Path } from 'react-native-svg';

import { Glow } from '../../svg/Glow';
import { buildArchesPath, buildMirroredCirclesPath, buildRectanglesPath } from '../../svg/pathData';
import { getHullColors, PALETTE } from '../palette';
import { DomePlants } from './DomePlants';

const DOME_SCALES = [0.82, 0.82, 0.88, 0.98, 1.04, 1.2];
const GLASS_EDGE_COLOR = '#B8FCEC';
const GLASS_COLOR = '#17707A';
const DECK_TOP = -10;

function Dome({ level, color }) {
  const isOnline = level > 0;
  const edgeColor = isOnline ? GLASS_EDGE_COLOR : getHullColors(level).hull;
  return (
    <G transform={`translate(0 ${DECK_TOP}) scale(${DOME_SCALES[level]})`}>
      <Path
        d={buildArchesPath([[0, 0, 50, 0]])}
        fill={isOnline ? GLASS_COLOR : PALETTE.recess}
        fillOpacity={0.7}
        stroke={edgeColor}
        strokeWidth={1.4}
      />
      {isOnline && <Glow y={-16} radiusX={76} radiusY={62} color={color} opacity={0.5} />}
      <Path
        d="M-30 0a30 50 0 0 1 60 0M-46-19q46 9 92 0M-33-37q33 7 66 0"
        stroke={edgeColor}
        strokeOpacity={0.4}
        strokeWidth={0.8}
      />
      {level === 0 && <Path d="M12-48l-7 13 9 6-7 13M14-29l10-3" stroke={PALETTE.frame} />}
      {isOnline && <DomePlants level={level} />}
      {isOnline && (
        <Path
          d="M-41-19a45 45 0 0 1 19-20"
          stroke={PALETTE.hull}
          strokeOpacity={0.7}
          strokeWidth={2.2}
        />
      )}
    </G>
  );
}

function Annexes() {
  return (
    <>
      <Path
        d={buildArchesPath([
          [-54, DECK_TOP, 15, 2],
          [54, DECK_TOP, 15, 2],
        ])}
        fill={GLASS_COLOR}
        stroke={GLASS_EDGE_COLOR}
        strokeWidth={1.2}
      />
      <Path
        d={buildMirroredCirclesPath([
          [54, -15, 6],
          [47, -12, 4],
          [62, -12, 4],
        ])}
        fill={PALETTE.leafLight}
      />
    </>
  );
}

function Cupola({ color }) {
  return (
    <>
      <Path d="M-10-69q10-10 20 0zM0-73v-13" fill={color} stroke={color} strokeWidth={1.4} />
      <Path d="M.7-87l11 3.5-11 3.5z" fill={PALETTE.stripe} />
    </>
  );
}

/** A biodome: cracked, then seedlings, saplings, a tree, two annexes, and blossoms under a cupola. */
export function LungsBay({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const halfWidth = level >= 4 ? 72 : 50 * DOME_SCALES[level] + 5;

  return (
    <>
      <Dome level={level} color={color} />
      {level >= 4 && <Annexes />}
      {level === 5 && <Cupola color={hull} />}
      <Path
        d={buildRectanglesPath([[-halfWidth, DECK_TOP - 1, 2 * halfWidth, 11, 3.5]])}
        fill={hull}
      />
      <Path
        d={
          buildRectanglesPath([[-halfWidth, -4, 2 * halfWidth, 4, 2]]) +
          buildArchesPath([[0, 0, 9, 10]])
        }
        fill={shade}
      />
      <Path d={buildArchesPath([[0, 0, 5, 9.5]])} fill={PALETTE.lamp} />
    </>
  );
}
