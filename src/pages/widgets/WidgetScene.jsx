import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { LungsBay } from '../../shared/components/scene/modules/LungsBay';
import { PALETTE } from '../../shared/components/scene/palette';
import { Drawing } from '../../shared/components/svg/Drawing';
import { Glow } from '../../shared/components/svg/Glow';
import { Gradient } from '../../shared/components/svg/Gradient';
import { GradientPath } from '../../shared/components/svg/GradientPath';
import { Lander } from '../../shared/components/svg/Lander';
import { StarField } from '../../shared/components/svg/StarField';
import { colors } from '../../shared/theme';

// The native widgets bundle images of this scene; see docs/release.md. Only its bottom right corner
// is too bright for text.

const WIDTH = 364;
const HEIGHT = 170;
// A small widget has text across its width, so its horizon is lower.
const LAYOUTS_BY_SIZE = {
  small: { left: WIDTH - HEIGHT, horizonOffset: 14 },
  medium: { left: 0, horizonOffset: 0 },
};
const SCENE_PALETTE = {
  night: '#13174A',
  upperSky: '#5A3A92',
  lowerSky: '#E8688E',
  mountain: '#33266C',
  mountainLight: '#633D8A',
  hill: '#2C2666',
  ground: '#242860',
  groundShade: '#111438',
};

function Sky() {
  return (
    <>
      <GradientPath
        d="M0 0H364V150H0z"
        topColor={SCENE_PALETTE.night}
        bottomColor={SCENE_PALETTE.upperSky}
      />
      <StarField width={WIDTH} height={70} opacity={0.3} />
    </>
  );
}

function Horizon() {
  return (
    <>
      <Glow x={316} y={124} radiusX={140} radiusY={58} color={SCENE_PALETTE.lowerSky} opacity={1} />
      <Glow x={316} y={122} radiusX={72} radiusY={36} color={colors.amber} opacity={1} />
      <Circle cx={313} cy={119} r={11} fill={PALETTE.sun} />
      <GradientPath
        d="M0 116l30-12 26 10 34-14 32 16 24-8 16 6 34-28 30 26 14-7 30 15 40 4 24-8 18-14 12 8v40H0z"
        topColor={SCENE_PALETTE.mountain}
        bottomColor={SCENE_PALETTE.hill}
      />
      <Path
        d="M196 86l30 26-20-6-3 4zM240 105l30 15-24-5zM352 102l-18 14 15-4z"
        fill={SCENE_PALETTE.mountainLight}
      />
      <Path d="M0 132q60-10 130 0t130 2 104-4v30H0z" fill={SCENE_PALETTE.hill} />
    </>
  );
}

/** Blends the left edge into the plain night color, which fills the rest of a wide Android widget. */
function EdgeFade({ left }) {
  return (
    <Gradient
      stops={[
        [0, SCENE_PALETTE.night],
        [0.5, SCENE_PALETTE.night, 0],
      ]}
      x2={1}
      y2={0}
    >
      {fill => <Rect x={left} width={WIDTH - left} height={HEIGHT} fill={fill} />}
    </Gradient>
  );
}

/** The background of a widget whose `size` is 'small' or 'medium'. */
export const WidgetScene = memo(function WidgetScene({ size }) {
  const { left, horizonOffset } = LAYOUTS_BY_SIZE[size];

  return (
    <Drawing viewBox={`${left} 0 ${WIDTH - left} ${HEIGHT}`} preserveAspectRatio="xMaxYMax slice">
      <Sky />
      <G transform={`translate(0 ${horizonOffset})`}>
        <Horizon />
      </G>
      <GradientPath
        d="M0 153q250-12 364-6v23H0z"
        topColor={SCENE_PALETTE.ground}
        bottomColor={SCENE_PALETTE.groundShade}
      />
      <EdgeFade left={left} />
      {size === 'medium' && (
        <G transform="translate(283 153) scale(0.64)" fill="none" strokeLinecap="round">
          <LungsBay level={3} color={colors.primary} />
        </G>
      )}
      <Lander x={337} y={154} scale={0.66} />
    </Drawing>
  );
});
