import { StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { colors, sizes } from '../theme';
import { HeaderSpacer } from './HeaderSpacer';
import { Stack } from './Stack';
import { Drawing } from './svg/Drawing';
import { Gradient, spreadStops } from './svg/Gradient';
import { StarField } from './svg/StarField';
import { Sun, SUNRISE_SKY_COLORS, SunriseRidges } from './svg/sunrise';
import { Text } from './Text';

// The sky exceeds the height of the heading at the largest font scale. The excess is cropped.
const BOUNDS = { x: -195, y: -366, width: 390, height: 500 };
const VIEW_BOX = `${BOUNDS.x} ${BOUNDS.y} ${BOUNDS.width} ${BOUNDS.height}`;
const LANDSCAPE_HEIGHT = 170;
// Below the heading, where a star cannot be read as punctuation.
const STAR_BAND = { y: -24, height: 44 };

/** A page's heading above a sunrise. `emblem` is an optional SVG part that stands on the ground. */
export function SunriseHero({ title, message, emblem }) {
  return (
    <View>
      <Drawing viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        <Gradient
          stops={spreadStops(SUNRISE_SKY_COLORS)}
          gradientUnits="userSpaceOnUse"
          y1={-120}
          y2={90}
        >
          {fill => <Rect {...BOUNDS} fill={fill} />}
        </Gradient>
        <G transform={`translate(${BOUNDS.x} ${STAR_BAND.y})`}>
          <StarField width={BOUNDS.width} height={STAR_BAND.height} />
        </G>
        <Sun y={40} />
        <SunriseRidges groundColor={colors.background} />
        <G transform="translate(112 114)">{emblem}</G>
      </Drawing>
      <HeaderSpacer />
      <Stack gap="xs" style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{message}</Text>
      </Stack>
      <View style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.screenMargin },
  landscape: { aspectRatio: BOUNDS.width / LANDSCAPE_HEIGHT },
});
