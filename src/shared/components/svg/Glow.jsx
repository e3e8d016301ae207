import { Ellipse } from 'react-native-svg';

import { Gradient } from './Gradient';

/** SVG part: a soft light centered on (`x`, `y`). `opacity` applies at the center. */
export function Glow({ x = 0, y = 0, radiusX, radiusY = radiusX, color, opacity }) {
  return (
    <Gradient
      type="radial"
      stops={[
        [0, color, opacity],
        [0.5, color, opacity * 0.35],
        [1, color, 0],
      ]}
    >
      {fill => <Ellipse cx={x} cy={y} rx={radiusX} ry={radiusY} fill={fill} />}
    </Gradient>
  );
}
