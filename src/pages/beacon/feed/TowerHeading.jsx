import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { sizes, spacing } from '../../../shared/theme';
import { SCENE_HEIGHT, SCENE_VIEW_BOX, SCENE_WIDTH, TowerScene } from '../TowerScene';

// Scene coordinates.
const TOWER_X = 540;
const RIDGE_Y = 150;
const TOWER_BOTTOM_Y = 250;

/** The feed's heading on the scene's sky. The next sibling overlaps the slope below the tower. */
export function TowerHeading({ caption, lampState }) {
  const { width } = useWindowDimensions();
  const scale = width / SCENE_WIDTH;
  const layout = {
    minHeight: SCENE_HEIGHT * scale,
    paddingBottom: (SCENE_HEIGHT - RIDGE_Y) * scale,
    marginBottom: (TOWER_BOTTOM_Y - SCENE_HEIGHT) * scale,
  };

  return (
    <View style={[styles.container, layout]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={SCENE_HEIGHT * scale} viewBox={SCENE_VIEW_BOX}>
          <TowerScene towerX={TOWER_X} lampState={lampState} />
        </Svg>
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="subtitle">
          {'Signals from\nother outposts'}
        </Text>
        <Text variant="caption" color="textOnGradient">
          {caption}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm, marginHorizontal: -sizes.screenMargin },
  drawing: { position: 'absolute', bottom: 0 },
  text: { width: '64%', paddingTop: spacing.xs, paddingLeft: sizes.screenMargin },
});
