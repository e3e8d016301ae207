import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { colors } from '../../../shared/theme';

/** A solid circle, or a hollow triangle if `isDecoy`. It fills its square parent. */
export const Stimulus = memo(function Stimulus({ isDecoy = false }) {
  const color = isDecoy ? colors.amber : colors.primary;

  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      <Glow radiusX={50} color={color} opacity={isDecoy ? 0.4 : 1} />
      {isDecoy ? (
        <Path
          d="M0-30L28 19H-28z"
          fill="none"
          stroke={color}
          strokeWidth={8}
          strokeLinejoin="round"
        />
      ) : (
        <>
          <Circle r={30} fill={color} />
          <Circle r={17} fill="none" stroke={colors.textOnPrimary} strokeWidth={3} />
          <Circle r={6} fill={colors.textOnPrimary} />
        </>
      )}
    </Svg>
  );
});
