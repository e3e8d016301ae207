import { Circle, G, Path } from 'react-native-svg';

import { Gradient } from './Gradient';

const SURFACE_COLOR = '#F7B3BF';
const RING_COLOR = '#F9E3EF';

/** `shadowColor` is the sky's, so that the planet's night side fades into it. */
export function RingedPlanet({ x, y, scale = 1, shadowColor }) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale}) rotate(-18)`}
      fill="none"
      strokeWidth={2.5}
      strokeLinecap="round"
    >
      <Path d="M-40 0a40 8 0 0 1 80 0" stroke={RING_COLOR} strokeOpacity={0.35} />
      <Gradient
        stops={[
          [0, shadowColor],
          [1, SURFACE_COLOR],
        ]}
        x1={0.9}
        y1={0.1}
        x2={0.1}
        y2={0.8}
      >
        {fill => <Circle r={21} fill={fill} />}
      </Gradient>
      <Path d="M-40 0a40 8 0 0 0 80 0" stroke={RING_COLOR} strokeOpacity={0.85} />
    </G>
  );
}
