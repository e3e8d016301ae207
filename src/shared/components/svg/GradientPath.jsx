import { Path } from 'react-native-svg';

import { Gradient } from './Gradient';

/** SVG part: a Path filled with a vertical gradient. */
export function GradientPath({ d, topColor, bottomColor }) {
  return (
    <Gradient
      stops={[
        [0, topColor],
        [1, bottomColor],
      ]}
    >
      {fill => <Path d={d} fill={fill} />}
    </Gradient>
  );
}
