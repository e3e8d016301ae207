import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** SVG part: a Path filled with a vertical gradient. */
export function GradientPath({ d, topColor, bottomColor }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
