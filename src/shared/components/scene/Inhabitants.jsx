import { G, Path } from 'react-native-svg';

import { buildCirclesPath, repeatShape } from '../svg/pathData';
import { PALETTE } from './palette';

const BIRDS_DAY = 100;
const AIRSHIP_DAY = 310;
const BIRDS_PATH = 'M168 58q3-3 5 1q2-4 5-1M181 52q2-2 4 1q2-3 4-1M160 52q2-2 3 1q1-3 3-1';
const SUIT_SHAPE = 'm-2.2 0v-3h-1v-2.5q0-2 2-2h2.4q2 0 2 2v2.5h-1v3h-1.7v-2.5h-1v2.5z';
const VISOR_SHAPE = 'm-.5-10h1';
/** `day` is the clean-day count at which a settler arrives. The first is the user. */
const SETTLERS = [
  { day: 0, x: 197, y: 169 },
  { day: 68, x: 134, y: 190 },
  { day: 132, x: 259, y: 192 },
  { day: 280, x: 224, y: 184 },
  { day: 355, x: 142, y: 188 },
];

function Settlers({ dayCount }) {
  const settlers = SETTLERS.filter(({ day }) => day <= dayCount);
  const helmetsPath = buildCirclesPath(settlers.map(({ x, y }) => [x, y - 10, 2.75]));
  return (
    <>
      <Path d={helmetsPath + repeatShape(SUIT_SHAPE, settlers)} fill={PALETTE.hull} />
      <Path
        d={repeatShape(VISOR_SHAPE, settlers)}
        stroke={PALETTE.recess}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </>
  );
}

function Airship() {
  return (
    <G transform="translate(184 22)">
      <Path d="M-14 0l-9-8h6l9 5v6l-9 5h-6zM-3 6h12l-2 4h-8z" fill={PALETTE.stripe} />
      <Path d="M-20 0C-12-9 20-11 20 0S-12 9-20 0z" fill={PALETTE.hull} />
      <Path d="M-20 0C-8 4 12 5 20 0 20 11-12 9-20 0z" fill={PALETTE.hullShade} />
    </G>
  );
}

export function Inhabitants({ dayCount, lighting }) {
  return (
    <>
      <Settlers dayCount={dayCount} />
      {dayCount >= BIRDS_DAY && (
        <Path d={BIRDS_PATH} fill="none" stroke={lighting.zenith} strokeLinecap="round" />
      )}
      {dayCount >= AIRSHIP_DAY && <Airship />}
    </>
  );
}
