import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { glowColors } from '../theme';

/** A radial glow behind the top of a screen. `color` is a key of `glowColors`. */
export const ScreenGlow = memo(function ScreenGlow({ color }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={56} cy={0} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={glowColors[color]} />
            <Stop offset={0.5} stopColor={glowColors[color]} stopOpacity={0.36} />
            <Stop offset={1} stopColor={glowColors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 440, pointerEvents: 'none' },
});
