import { Ellipse } from 'react-native-svg';

import { colors } from '../../theme';
import { Glow } from '../svg/Glow';

/** SVG part: the lit pad, centered on (`x`, `y`). */
export function LandingPad({ x, y }) {
  return (
    <>
      <Glow x={x} y={y} radiusX={64} radiusY={20} color={colors.primary} opacity={0.4} />
      <Ellipse
        cx={x}
        cy={y}
        rx={32}
        ry={6.5}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
      />
      <Ellipse cx={x} cy={y} rx={14} ry={2.8} fill={colors.primary} fillOpacity={0.6} />
    </>
  );
}
