import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

/** SVG part: a soft light centered on (`x`, `y`). `opacity` applies at the center. */
export function Glow({ x = 0, y, radiusX, radiusY = radiusX, color, opacity }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
