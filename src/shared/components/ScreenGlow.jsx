import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { glowColors } from '../theme';
import { Gradient } from './svg/Gradient';

/** A radial glow behind the top of a screen. `color` is a key of `glowColors`. */
export const ScreenGlow = memo(function ScreenGlow({ color }) {
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Gradient
          type="radial"
          stops={[
            [0, glowColors[color]],
            [0.5, glowColors[color], 0.36],
            [1, glowColors[color], 0],
          ]}
          cx={56}
          cy={0}
          r={100}
          gradientUnits="userSpaceOnUse"
        >
          {fill => <Rect width={100} height={100} fill={fill} />}
        </Gradient>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 440, pointerEvents: 'none' },
});
