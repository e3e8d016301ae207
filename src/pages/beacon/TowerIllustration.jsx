import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { sizes } from '../../shared/theme';
import { clampNumber } from '../../shared/utils/numbers';
import { SCENE_VIEW_BOX, SCENE_WIDTH, TowerScene } from './TowerScene';

const MIN_DISPLAY_HEIGHT = 140;
const MAX_DISPLAY_HEIGHT = 350;
/** The part of the window's height that the header, text and footer need. */
const RESERVED_SCREEN_HEIGHT = 500;

/** The scene across the full width. A short screen shows more of it at a smaller scale. */
export function TowerIllustration({ lampState }) {
  const availableHeight = useWindowDimensions().height - RESERVED_SCREEN_HEIGHT;

  return (
    <View aria-hidden style={styles.fullWidth}>
      <Svg
        width="100%"
        height={clampNumber(availableHeight, MIN_DISPLAY_HEIGHT, MAX_DISPLAY_HEIGHT)}
        viewBox={SCENE_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
      >
        <TowerScene towerX={SCENE_WIDTH / 2} lampState={lampState} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -sizes.screenMargin },
});
