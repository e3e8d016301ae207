import { Path } from 'react-native-svg';

import { Gradient, spreadStops } from './Gradient';

/** SVG part: a Path filled with a vertical gradient. */
export function GradientPath({ d, topColor, bottomColor }) {
  return (
    <Gradient stops={spreadStops([topColor, bottomColor])}>
      {fill => <Path d={d} fill={fill} />}
    </Gradient>
  );
}
