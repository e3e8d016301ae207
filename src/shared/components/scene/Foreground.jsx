import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { Gradient } from '../svg/Gradient';

const SHADE_PATH = 'M0 196H390V231H0z';
const SHADE_STOPS = [
  [0, colors.background, 0],
  [0.45, colors.background, 0.25],
  [0.9, colors.background, 0.85],
];
const FAR_RIDGE_PATH = 'M0 205Q40 207 84 214T200 219 310 214 390 205V231H0z';
const NEAR_RIDGE_PATH = 'M0 218Q195 236 390 218V231H0z';

/** A shade and two ridges that blend the ground into the page's background. */
export function Foreground() {
  return (
    <>
      <Gradient stops={SHADE_STOPS}>{fill => <Path d={SHADE_PATH} fill={fill} />}</Gradient>
      <Path d={FAR_RIDGE_PATH} fill={colors.background} fillOpacity={0.35} />
      <Path d={NEAR_RIDGE_PATH} fill={colors.background} />
    </>
  );
}
