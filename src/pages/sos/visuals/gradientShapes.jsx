import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { CLIP_RADIUS } from './Canvas';

const CLIP_BOUNDS_PATH = `M${-CLIP_RADIUS} ${-CLIP_RADIUS}H${CLIP_RADIUS}V${CLIP_RADIUS}H${-CLIP_RADIUS}Z`;

function renderStops(stopColors) {
  return stopColors.map((color, index) => (
    <Stop key={index} offset={index / (stopColors.length - 1)} stopColor={color} />
  ));
}

/** A circle of `color` that fades from `opacity` to transparent at its edge. */
export function Glow({ color, opacity, ...circleProps }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle fill={`url(#${gradientId})`} {...circleProps} />
    </>
  );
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

/** Fills the path `d`, by default the whole CircularClip, with `stopColors` from top to bottom. */
export function GradientPath({ d = CLIP_BOUNDS_PATH, stopColors }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          {renderStops(stopColors)}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
