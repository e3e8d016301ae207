import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { PALETTE } from '../scene/palette';
import { Glow } from './Glow';

function EngineFlame() {
  return (
    <>
      <Glow y={2} radiusX={38} color={colors.amber} opacity={0.65} />
      <Path d="M-6-8C-8 2-3 12 0 22 3 12 8 2 6-8z" fill={colors.amber} />
      <Path d="M-3-8C-4-2-2 4 0 10 2 4 4-2 3-8z" fill={PALETTE.sun} />
    </>
  );
}

/**
 * SVG part: the lander, 44 wide and 64 tall at `scale` 1, with its feet at (`x`, `y`). `rotation`
 * is clockwise in degrees.
 */
export const Lander = memo(function Lander({ x, y, scale = 1, rotation = 0, hasFlame = false }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      {hasFlame && <EngineFlame />}
      <Path
        d="M-9-24l-9 23M9-24l9 23M-8-14l-7 5M8-14l7 5M-21-1h7M14-1h7M-4-12l-1 3h10l-1-3z"
        fill={PALETTE.frame}
        stroke={PALETTE.frame}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M0-64c13 12 14 32 10 51h-20c-4-19-3-39 10-51z" fill={PALETTE.hull} />
      <Path d="M0-64c13 12 14 32 10 51h-6c3-19 3-37-4-51z" fill={PALETTE.hullShade} />
      <Path d="M-11.6-24h23.2l-.6 5h-22z" fill={PALETTE.stripe} />
      <Circle cy={-41} r={4} fill={colors.primary} stroke={PALETTE.recess} strokeWidth={2} />
    </G>
  );
});
