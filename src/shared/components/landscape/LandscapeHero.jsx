import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { colors, sizes } from '../../theme';
import { HeaderSpacer } from '../HeaderSpacer';
import { getLighting } from '../scene/lighting';
import { Mountains } from '../scene/Mountains';
import { SCENE_WIDTH, SKY_HEIGHT } from '../scene/sceneLayout';
import { Sky } from '../scene/Sky';
import { Stack } from '../Stack';
import { Drawing } from '../svg/Drawing';
import { GradientPath } from '../svg/GradientPath';
import { Text } from '../Text';

const ARTWORK_HEIGHT = 136;
const VIEW_BOX = `0 ${-SKY_HEIGHT} ${SCENE_WIDTH} ${SKY_HEIGHT + ARTWORK_HEIGHT}`;
// The sun stays below the ridge, where it does not compete with the artwork.
const LIGHTING = { ...getLighting(8), sunY: ARTWORK_HEIGHT };
const RIDGE_COLOR = '#2B2466';
const RIDGE_PATH = 'M0 110q45-9 100 0t105 4 95-2 90-4V137H0z';
const GROUND_PATH = 'M0 124q90 10 195 8t195-9V137H0z';

const Backdrop = memo(function Backdrop() {
  return (
    <>
      <Sky lighting={LIGHTING} />
      {/* Flattened, so that the range does not compete with a craving's peak. */}
      <G transform="translate(0 66) scale(1 0.4)">
        <Mountains lighting={LIGHTING} />
      </G>
    </>
  );
});

/**
 * A page's optional `title` and `message` in the sky of a full-width landscape. `artwork` is a
 * decorative SVG part, between x = 0 and 390 and between y = 0 and the ridge at about y = 112.
 * `onContentLayout` measures the part below the page's header.
 */
export function LandscapeHero({ title, message, artwork, onContentLayout }) {
  return (
    <View>
      <View style={styles.overscroll} />
      <Drawing viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        <Backdrop />
        {artwork}
        <GradientPath d={RIDGE_PATH} topColor={RIDGE_COLOR} bottomColor={colors.surface} />
        <Path d={GROUND_PATH} fill={colors.background} />
      </Drawing>
      <HeaderSpacer />
      <View onLayout={onContentLayout}>
        <Stack gap="xs" style={styles.heading}>
          {title !== undefined && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
          {message !== undefined && <Text>{message}</Text>}
        </Stack>
        <View style={styles.artwork} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    top: -SKY_HEIGHT,
    left: 0,
    right: 0,
    height: SKY_HEIGHT,
    backgroundColor: LIGHTING.zenith,
  },
  heading: { paddingHorizontal: sizes.screenMargin },
  artwork: { aspectRatio: SCENE_WIDTH / ARTWORK_HEIGHT },
});
