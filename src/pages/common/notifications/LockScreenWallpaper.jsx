import { Path } from 'react-native-svg';

import { Drawing } from '../../../shared/components/svg/Drawing';
import { Glow } from '../../../shared/components/svg/Glow';
import { RingedPlanet } from '../../../shared/components/svg/RingedPlanet';
import { StarField } from '../../../shared/components/svg/StarField';
import { colors, gradients } from '../../../shared/theme';

const PALETTE = { farRidge: '#45357F', nearRidge: '#231E55' };

export function LockScreenWallpaper() {
  return (
    <Drawing viewBox="0 0 350 220" preserveAspectRatio="xMaxYMin slice">
      <StarField width={350} height={130} opacity={0.7} />
      <Glow x={175} y={150} radiusX={260} radiusY={90} color={colors.rose} opacity={0.75} />
      <RingedPlanet x={316} y={31} scale={0.55} shadowColor={gradients.accent[0]} />
      <Path
        d="M0 118l26-20 22 16 16-8 42 24 62-6 58 8 44-18 16 6 32-24 32 22v102H0z"
        fill={PALETTE.farRidge}
      />
      <Path d="M0 160q90-26 180 0t170-8v68H0z" fill={PALETTE.nearRidge} />
    </Drawing>
  );
}
