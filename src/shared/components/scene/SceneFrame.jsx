import { StyleSheet, View } from 'react-native';

import { Drawing } from '../svg/Drawing';
import { LANDSCAPE_HEIGHT, SCENE_WIDTH, SKY_HEIGHT } from './sceneLayout';

const VIEW_BOX = `0 ${-SKY_HEIGHT} ${SCENE_WIDTH} ${SKY_HEIGHT + LANDSCAPE_HEIGHT}`;

/**
 * Places `children` on the sky of `drawing`, with its landscape below them at any font scale.
 * `label` is the drawing's text equivalent. `skyColor` continues the sky during overscroll.
 * `overlay` is positioned within the landscape.
 */
export function SceneFrame({ drawing, label, skyColor, overlay, children }) {
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: skyColor }]} />
      <Drawing viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        {drawing}
      </Drawing>
      {children}
      <View style={styles.landscape}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />
        {overlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: { position: 'absolute', top: -SKY_HEIGHT, left: 0, right: 0, height: SKY_HEIGHT },
  landscape: { width: '100%', aspectRatio: SCENE_WIDTH / LANDSCAPE_HEIGHT },
});
