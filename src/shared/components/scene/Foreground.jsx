import { Path } from 'react-native-svg';

import { colors } from '../../theme';

const FAR_RIDGE_PATH = 'M0 205Q40 207 84 214T200 219 310 214 390 205V231H0z';
const NEAR_RIDGE_PATH =
  'M0 211l11-2 13 5 11 1 10 6Q120 227 200 226T340 221l11-5 13-1 12-5 14-1V231H0z';

/** Two ridges that blend the ground into the page's background. */
export function Foreground() {
  return (
    <>
      <Path d={FAR_RIDGE_PATH} fill={colors.background} fillOpacity={0.45} />
      <Path d={NEAR_RIDGE_PATH} fill={colors.background} />
    </>
  );
}
