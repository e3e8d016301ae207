import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import { Glow } from '../svg/Glow';
import { Gradient } from '../svg/Gradient';
import { buildRectanglesPath } from '../svg/pathData';
import { StarField } from '../svg/StarField';
import { PALETTE } from './palette';
import { SCENE_WIDTH, SKY_HEIGHT } from './sceneLayout';

const ZENITH_Y = -170;
const LOWER_SKY_Y = 55;
const HORIZON_Y = 105;
/**
 * The fields omit the heading's last two lines and are dim behind its first, because a star beside
 * small text reads as punctuation.
 */
const STAR_FIELDS = [
  { x: 0, y: -260, width: 250, height: 200, brightness: 0.4 },
  { x: 250, y: -260, width: 140, height: 200, brightness: 1 },
  { x: 360, y: -60, width: 30, height: 74, brightness: 1 },
  { x: 0, y: 14, width: SCENE_WIDTH, height: 26, brightness: 0.7 },
];
const SUN_X = 244;
const CLOUDS_PATH = buildRectanglesPath([
  [126, 32, 62, 6, 3],
  [138, 27, 28, 9, 4.5],
  [166, 41, 38, 3, 1.5],
  [-10, 22, 44, 5, 2.5],
  [2, 18, 20, 7, 3.5],
]);

function getGradientOffset(y) {
  return (y - ZENITH_Y) / (HORIZON_Y - ZENITH_Y);
}

function Stars({ opacity }) {
  return STAR_FIELDS.map(({ x, y, width, height, brightness }, index) => (
    <G key={index} transform={`translate(${x} ${y})`}>
      <StarField width={width} height={height} opacity={opacity * brightness} />
    </G>
  ));
}

function Sun({ sunY, glowOpacity }) {
  return (
    <>
      <Glow
        x={SUN_X}
        y={HORIZON_Y}
        radiusX={170}
        radiusY={HORIZON_Y}
        color={colors.amber}
        opacity={glowOpacity}
      />
      <Glow x={SUN_X} y={sunY} radiusX={38} color={PALETTE.sun} opacity={1} />
      <Circle cx={SUN_X} cy={sunY} r={16} fill={PALETTE.sun} />
    </>
  );
}

export function Sky({ lighting }) {
  return (
    <>
      <Gradient
        stops={[
          [0, lighting.zenith],
          [getGradientOffset(0), lighting.upperSky],
          [getGradientOffset(LOWER_SKY_Y), lighting.lowerSky],
          [1, lighting.horizon],
        ]}
        x1={0}
        y1={ZENITH_Y}
        x2={0}
        y2={HORIZON_Y}
        gradientUnits="userSpaceOnUse"
      >
        {fill => (
          <Rect y={-SKY_HEIGHT} width={SCENE_WIDTH} height={SKY_HEIGHT + HORIZON_Y} fill={fill} />
        )}
      </Gradient>
      {lighting.starOpacity > 0 && <Stars opacity={lighting.starOpacity} />}
      <Sun sunY={lighting.sunY} glowOpacity={lighting.glowOpacity} />
      <Path d={CLOUDS_PATH} fill={lighting.cloud} fillOpacity={0.6} />
    </>
  );
}
