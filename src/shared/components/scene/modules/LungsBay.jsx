import { G, Path } from 'react-native-svg';

import { Glow } from '../Glow';
import { getHullColors, PALETTE } from '../palette';
import { buildArchesPath, buildCirclesPath, buildRectanglesPath } from '../pathData';

const DOME_SCALES = [0.82, 0.82, 0.88, 0.98, 1.04, 1.2];
const GLASS_EDGE_COLOR = '#B8FCEC';
const GLASS_COLOR = '#17707A';
const DECK_TOP = -10;

function mirrorCircles(circles) {
  return circles.flatMap(([x, y, radius]) => [
    [x, y, radius],
    [-x, y, radius],
  ]);
}

function Seedlings() {
  return (
    <Path
      d="M-26 0q-7-2-7-9q7 2 7 9q0-9 7-11q0 9-7 11zM26 0q-7-2-7-11q7 2 7 11q0-7 7-9q0 7-7 9zM0-12q-9-2-9-11q9 2 9 11q0-12 9-14q0 12-9 14z"
      fill={PALETTE.leafLight}
    />
  );
}

function Saplings() {
  return (
    <>
      <Path d="M-24 0v-14M0 0v-24M24 0v-12" stroke={PALETTE.trunk} strokeWidth={2.4} />
      <Path
        d={buildCirclesPath([
          [-24, -17, 8],
          [0, -29, 12],
          [24, -15, 7],
        ])}
        fill={PALETTE.leaf}
      />
      <Path
        d={buildCirclesPath([
          [-26, -19, 4.5],
          [-3, -32, 7],
          [22, -17, 4],
        ])}
        fill={PALETTE.leafLight}
      />
    </>
  );
}

/** A tree whose two crowns and branches form a pair of lungs. */
function LungTree({ hasBlossoms }) {
  return (
    <>
      <Path
        d={buildCirclesPath(
          mirrorCircles([
            [9, -37, 7],
            [15, -30, 9],
            [20, -21, 9],
            [10, -22, 8],
            [34, -3, 7],
            [24, -1, 5],
            [42, -1, 4],
          ]),
        )}
        fill={PALETTE.leaf}
      />
      <Path
        d={buildCirclesPath(
          mirrorCircles([
            [9, -38, 5],
            [17, -31, 5.5],
            [23, -23, 4.5],
            [35, -5, 3.5],
          ]),
        )}
        fill={PALETTE.leafLight}
      />
      <Path
        d="M0 0V-16Q0-22-9-31M0-16Q0-22 9-31M0-13Q-6-21-18-20M0-13Q6-21 18-20M-10-20l-5-6M10-20l5-6"
        stroke={PALETTE.trunk}
        strokeWidth={1.7}
      />
      {hasBlossoms && (
        <Path
          d={buildCirclesPath(
            mirrorCircles([
              [6, -40, 1.75],
              [14, -36, 1.5],
              [21, -29, 1.75],
              [26, -19, 1.75],
              [17, -15, 1.5],
              [32, -7, 1.5],
              [41, -3, 1.25],
            ]),
          )}
          fill={PALETTE.blossom}
        />
      )}
    </>
  );
}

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
      {level === 1 && <Seedlings />}
      {level === 2 && <Saplings />}
      {level >= 3 && <LungTree hasBlossoms={level === 5} />}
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

/** A biodome: cracked, then seedlings, saplings, a tree, two annexes, and blossoms under a cupola. */
export function LungsBay({ level, color }) {
  const { hull, shade } = getHullColors(level);
  const halfWidth = level >= 4 ? 72 : 50 * DOME_SCALES[level] + 5;

  return (
    <>
      <Dome level={level} color={color} />
      {level >= 4 && (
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
            d={buildCirclesPath(
              mirrorCircles([
                [54, -15, 6],
                [47, -12, 4],
                [62, -12, 4],
              ]),
            )}
            fill={PALETTE.leafLight}
          />
        </>
      )}
      {level === 5 && (
        <>
          <Path d="M-10-69q10-10 20 0zM0-73v-13" fill={hull} stroke={hull} strokeWidth={1.4} />
          <Path d="M.7-87l11 3.5-11 3.5z" fill={PALETTE.stripe} />
        </>
      )}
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
