import { Path } from 'react-native-svg';

import { buildCirclesPath, buildMirroredCirclesPath } from '../../svg/pathData';
import { PALETTE } from '../palette';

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
        d={buildMirroredCirclesPath([
          [9, -37, 7],
          [15, -30, 9],
          [20, -21, 9],
          [10, -22, 8],
          [34, -3, 7],
          [24, -1, 5],
          [42, -1, 4],
        ])}
        fill={PALETTE.leaf}
      />
      <Path
        d={buildMirroredCirclesPath([
          [9, -38, 5],
          [17, -31, 5.5],
          [23, -23, 4.5],
          [35, -5, 3.5],
        ])}
        fill={PALETTE.leafLight}
      />
      <Path
        d="M0 0V-16Q0-22-9-31M0-16Q0-22 9-31M0-13Q-6-21-18-20M0-13Q6-21 18-20M-10-20l-5-6M10-20l5-6"
        stroke={PALETTE.trunk}
        strokeWidth={1.7}
      />
      {hasBlossoms && (
        <Path
          d={buildMirroredCirclesPath([
            [6, -40, 1.75],
            [14, -36, 1.5],
            [21, -29, 1.75],
            [26, -19, 1.75],
            [17, -15, 1.5],
            [32, -7, 1.5],
            [41, -3, 1.25],
          ])}
          fill={PALETTE.blossom}
        />
      )}
    </>
  );
}

/** What grows inside the dome of LungsBay, from `level` 1. */
export function DomePlants({ level }) {
  if (level === 1) {
    return <Seedlings />;
  }
  return level === 2 ? <Saplings /> : <LungTree hasBlossoms={level === 5} />;
}
