import { Circle } from 'react-native-svg';

import { Gradient, spreadStops } from '../../../shared/components/svg/Gradient';
import { CLIP_RADIUS } from './VisualFrame';

/** A circle lit from the upper left. `stopColors` run from the highlight to the shadow. */
export function Sphere({ stopColors, ...circleProps }) {
  return (
    <Gradient
      type="radial"
      stops={spreadStops(stopColors)}
      cx="36%"
      cy="30%"
      fx="36%"
      fy="30%"
      r="80%"
    >
      {fill => <Circle fill={fill} {...circleProps} />}
    </Gradient>
  );
}

/** Fills a CircularClip with `stopColors` from top to bottom. */
export function SkyGradient({ stopColors }) {
  return (
    <Gradient stops={spreadStops(stopColors)}>
      {fill => <Circle r={CLIP_RADIUS} fill={fill} />}
    </Gradient>
  );
}
