import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getLighting } from '../../shared/components/scene/lighting';
import { PALETTE } from '../../shared/components/scene/palette';
import { Gradient } from '../../shared/components/svg/Gradient';
import { Lander } from '../../shared/components/svg/Lander';
import {
  buildArchesPath,
  buildCirclesPath,
  buildRectanglesPath,
} from '../../shared/components/svg/pathData';
import { Text } from '../../shared/components/Text';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors, spacing } from '../../shared/theme';

export const PANEL_WIDTH = 72;
export const PANEL_HEIGHT = 112;
const MAX_FULL_SIZE_LENGTH = 3;
/** Maps the base scene's `sunY` to this drawing. */
const SUN_OFFSET_Y = 52;
const SUN_SCALE_Y = 0.33;

const STARS_PATH = buildCirclesPath([
  [8, 12, 0.6],
  [63, 8, 0.8],
  [66, 48, 0.6],
  [6, 52, 0.8],
  [27, 59, 0.6],
  [45, 55, 0.7],
]);
const MOUNTAINS_PATH = 'M0 76l9-8 13 12 9-3 8 5 14-9 6 4 7-7 6 5v37H0z';
const GROUND_PATH = 'M0 95q36-8 72 0v17H0z';
const DOME_PATH = buildArchesPath([[29, 98, 16, 0]]);
const PLANTS_PATH = buildCirclesPath([
  [21, 94, 4],
  [29, 90, 5],
  [37, 94, 4],
]);
const HULL_PATH = `${buildRectanglesPath([[10, 97, 38, 5, 2.5]])}M53 102l2.8-20h2.4l2.8 20z`;
const LAMPS_PATH = buildArchesPath([[29, 102, 3, 5]]) + buildCirclesPath([[57, 80, 2.6]]);
const WAVES_PATH = 'M52.5 76a6 6 0 0 1 9 0M50 73a10 10 0 0 1 14 0';

function Backdrop({ lighting }) {
  const skyStops = [
    [0, lighting.zenith],
    [0.46, lighting.upperSky],
    [0.62, lighting.lowerSky],
    [0.74, lighting.horizon],
  ];

  return (
    <>
      <Gradient stops={skyStops}>
        {fill => <Rect width={PANEL_WIDTH} height={PANEL_HEIGHT} fill={fill} />}
      </Gradient>
      <Path d={STARS_PATH} fill={colors.text} fillOpacity={0.7 * lighting.starOpacity} />
      <Circle cx={36} cy={SUN_OFFSET_Y + SUN_SCALE_Y * lighting.sunY} r={6} fill={PALETTE.sun} />
      <Path d={MOUNTAINS_PATH} fill={lighting.mountain} />
      <Path d={GROUND_PATH} fill={lighting.ground} />
    </>
  );
}

function Buildings({ lighting }) {
  return (
    <>
      <Path d={DOME_PATH} fill={PALETTE.trunk} fillOpacity={0.7} stroke={PALETTE.leafLight} />
      <Path d={PLANTS_PATH} fill={lighting.foliage} />
      <Path d={HULL_PATH} fill={PALETTE.hull} />
      <Path d={LAMPS_PATH} fill={colors.amber} />
      <Path d={WAVES_PATH} fill="none" stroke={PALETTE.sun} strokeLinecap="round" />
    </>
  );
}

/** An author's `day` above their outpost, which has the sky that Bridge shows on that day. */
export const OutpostPanel = memo(function OutpostPanel({ day }) {
  const { formatDayNumber } = useFormatters();
  const dayText = String(day).replace('-', '−');
  const lighting = getLighting(Math.max(0, day));

  return (
    <View
      accessible
      role="img"
      aria-label={formatDayNumber(day)}
      style={[styles.panel, { backgroundColor: lighting.zenith }]}
    >
      <Svg width={PANEL_WIDTH} height={PANEL_HEIGHT} style={styles.drawing}>
        <Backdrop lighting={lighting} />
        {day < 0 ? (
          <Lander x={34} y={94} scale={0.5} rotation={10} hasFlame />
        ) : (
          <Buildings lighting={lighting} />
        )}
      </Svg>
      <Text variant="label" color="textOnGradient" align="center" maxFontSizeMultiplier={1}>
        Day
      </Text>
      <Text
        variant={dayText.length > MAX_FULL_SIZE_LENGTH ? 'headline' : 'subtitle'}
        align="center"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {dayText}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, minHeight: PANEL_HEIGHT, paddingTop: spacing.md },
  drawing: { position: 'absolute', bottom: 0 },
});
