import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

const SURFACE_COLOR = '#F7B3BF';
const RING_COLOR = '#F9E3EF';

/** `shadowColor` is the sky's, so that the planet's night side fades into it. */
export function RingedPlanet({ shadowColor }) {
  const gradientId = useId();
  return (
    <G
      transform="translate(334 24) rotate(-18)"
      fill="none"
      strokeWidth={2.5}
      strokeLinecap="round"
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0.9} y1={0.1} x2={0.1} y2={0.8}>
          <Stop offset={0} stopColor={shadowColor} />
          <Stop offset={1} stopColor={SURFACE_COLOR} />
        </LinearGradient>
      </Defs>
      <Path d="M-40 0a40 8 0 0 1 80 0" stroke={RING_COLOR} strokeOpacity={0.35} />
      <Circle r={21} fill={`url(#${gradientId})`} />
      <Path d="M-40 0a40 8 0 0 0 80 0" stroke={RING_COLOR} strokeOpacity={0.85} />
    </G>
  );
}
