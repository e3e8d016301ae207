import { G, Path } from 'react-native-svg';

import { clampNumber } from '../../utils/numbers';
import { GradientPath } from '../svg/GradientPath';
import { PALETTE } from './palette';

const EMPTY_UNTIL_DAY = 14;
const FULL_DAY = 160;
const SAILBOAT_DAY = 230;
const BASIN_PATH =
  'M-50 0C-50-6-30-9-18-9S-2-12 14-11 40-9 40-4 54 0 50 5 26 10 12 10-6 12-22 10-34 5-42 4-50 2-50 0z';

/** A dry crater that fills with water. */
export function Lake({ dayCount, lighting }) {
  const fillFraction = clampNumber(
    (dayCount - EMPTY_UNTIL_DAY) / (FULL_DAY - EMPTY_UNTIL_DAY),
    0,
    1,
  );

  return (
    <G transform="translate(196 200)">
      <GradientPath d={BASIN_PATH} topColor={lighting.groundShade} bottomColor={lighting.ground} />
      {fillFraction > 0 && (
        <G transform={`scale(${Math.sqrt(fillFraction)})`}>
          <Path d={BASIN_PATH} fill={lighting.water} />
          <Path
            d="M12-6h18M20-2h14M16 2h22M-40-1h10M-28 6h6"
            stroke={PALETTE.sun}
            strokeOpacity={0.6}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </G>
      )}
      {dayCount >= SAILBOAT_DAY && (
        <>
          <Path d="M-9 0V-17Q0-9 1 0zM-11 0V-12L-17 0z" fill={PALETTE.hull} />
          <Path d="M-19 1.5H3L-1 6H-15z" fill={PALETTE.stripe} />
        </>
      )}
    </G>
  );
}
