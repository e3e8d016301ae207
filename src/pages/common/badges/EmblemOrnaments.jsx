import { G, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { GradientPath } from '../../../shared/components/svg/GradientPath';
import { buildSparklesPath } from '../../../shared/components/svg/pathData';
import { colors } from '../../../shared/theme';
import { buildPolygonPath } from './emblemPaths';

const GOLD = { color: '#FFEDB0', shadeColor: '#D08A34' };

const WING_PATH =
  'M20 -14Q42 -16 54 -31Q56 -14 45 -6Q50 -7 54 -10Q53 4 42 9Q46 9 50 7Q47 19 36 21Q39 22 42 22Q35 31 18 27z';
const RAYS_PATH = buildPolygonPath({ vertexCount: 48, radii: [55, 30, 48, 30], cornerSize: 0 });
const SPARKLES_PATH = buildSparklesPath([
  [-39, -42, 7],
  [41, -44, 5],
  [43, 40, 6],
  [-42, 39, 4],
]);

function Wings({ color, shadeColor }) {
  return [1, -1].map(direction => (
    <G key={direction} transform={`scale(${direction} 1)`}>
      <GradientPath d={WING_PATH} topColor={color} bottomColor={shadeColor} />
    </G>
  ));
}

/** SVG part behind an earned emblem: a halo from tier 1, wings from tier 2 and gold at tier 3. */
export function EmblemOrnaments({ tier, familyStyle }) {
  const isGilded = tier === 3;
  const { color, shadeColor } = isGilded ? GOLD : familyStyle;

  return (
    <>
      {tier >= 2 && <Glow radiusX={56} color={color} opacity={0.7} />}
      {isGilded && <Path d={RAYS_PATH + SPARKLES_PATH} fill={color} opacity={0.85} />}
      {tier >= 2 && <Wings color={color} shadeColor={shadeColor} />}
      {tier >= 1 && (
        <Path
          d={familyStyle.outline}
          transform="scale(1.1)"
          fill={colors.background}
          stroke={color}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
