import { useWatch } from 'react-hook-form';
import { Path } from 'react-native-svg';

import { CravingPeak, WinStar } from '../../shared/components/landscape/heroArtwork';
import { Lander } from '../../shared/components/svg/Lander';
import { colors } from '../../shared/theme';

/** A flight over a peak to a star. The trigger fills in the peak, and the action the star. */
export function PlanArtwork({ control }) {
  const { triggerId, action } = useWatch({ control });

  return (
    <>
      <CravingPeak x={222} intensity={triggerId === null ? null : 6} />
      <Path
        d="M0 84Q60 76 108 54"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d="M186 26Q250 10 306 30"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={[1, 7]}
      />
      <Lander x={126} y={47} scale={0.85} rotation={69} hasFlame />
      <WinStar x={338} y={42} radius={22} isPlaceholder={action.trim() === ''} />
    </>
  );
}
