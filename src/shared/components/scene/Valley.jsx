import { Path } from 'react-native-svg';

import { GradientPath } from '../svg/GradientPath';

const HILLS_PATH = 'M0 102Q36 90 84 102T190 116 290 110Q340 96 390 101V160H0z';
const NEAR_HILLS_PATH = 'M0 126Q50 110 120 128T270 128Q330 112 390 120V160H0z';
const GROUND_PATH = 'M0 141Q195 126 390 141V228H0z';

export function Valley({ lighting }) {
  return (
    <>
      <Path d={HILLS_PATH} fill={lighting.hill} />
      <Path d={NEAR_HILLS_PATH} fill={lighting.groundShade} fillOpacity={0.35} />
      <GradientPath d={GROUND_PATH} topColor={lighting.ground} bottomColor={lighting.groundShade} />
    </>
  );
}
