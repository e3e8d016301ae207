import { useId } from 'react';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { CLIP_RADIUS } from './Canvas';

function renderStops(stopColors) {
  return stopColors.map((color, index) => (
    <Stop key={index} offset={index / (stopColors.length - 1)} stopColor={color} />
  ));
}

/** A circle lit from the upper left. `stopColors` run from the highlight to the shadow. */
export function Sphere({ stopColors, ...circleProps }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="36%" cy="30%" fx="36%" fy="30%" r="80%">
          {renderStops(stopColors)}
        </RadialGradient>
      </Defs>
      <Circle fill={`url(#${gradientId})`} {...circleProps} />
    </>
  );
}

/** Fills a CircularClip with `stopColors` from top to bottom. */
export function SkyGradient({ stopColors }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          {renderStops(stopColors)}
        </LinearGradient>
      </Defs>
      <Circle r={CLIP_RADIUS} fill={`url(#${gradientId})`} />
    </>
  );
}
