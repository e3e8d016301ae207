import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { StarField } from '../svg/StarField';
import { LANDSCAPE_WIDTH } from './landscapePaths';

const SKY_HEIGHT = 64;

/** The child of a `Landscape` that has no text in its sky. */
export function StarrySky() {
  return (
    <View aria-hidden style={styles.sky}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${LANDSCAPE_WIDTH} ${SKY_HEIGHT}`}>
        <StarField width={LANDSCAPE_WIDTH} height={SKY_HEIGHT} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { aspectRatio: LANDSCAPE_WIDTH / SKY_HEIGHT },
});
