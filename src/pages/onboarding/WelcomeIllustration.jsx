import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Gradient } from '../../shared/components/svg/Gradient';
import { Lander } from '../../shared/components/svg/Lander';
import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors, gradients } from '../../shared/theme';
import { DawnBackdrop } from './DawnBackdrop';

const DESCENT_DURATION_MS = 3200;

function RingedMoon() {
  return (
    <Svg width="100%" height="100%" viewBox="-38 -21 76 42">
      <G transform="rotate(-18)" fill="none" strokeWidth={2} strokeLinecap="round">
        <Path d="M-36 0a36 8 0 0 1 72 0" stroke={colors.violet} strokeOpacity={0.35} />
        <Gradient
          stops={[
            [0.2, gradients.accent[0]],
            [1, colors.rose],
          ]}
        >
          {fill => <Circle r={19} fill={fill} />}
        </Gradient>
        <Path d="M-36 0a36 8 0 0 0 72 0" stroke={colors.violet} strokeOpacity={0.8} />
      </G>
    </Svg>
  );
}

export function WelcomeIllustration() {
  const progress = useEntranceProgress(DESCENT_DURATION_MS);
  const transform = [
    { translateX: progress.interpolate({ inputRange: [0, 1], outputRange: [24, 0] }) },
    { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [-100, 0] }) },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label="A lander descends toward a planet at dawn"
      style={StyleSheet.absoluteFill}
    >
      <DawnBackdrop />
      <View style={styles.moon}>
        <RingedMoon />
      </View>
      <Animated.View style={[styles.lander, { transform }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-45 -72 90 114"
          preserveAspectRatio="xMidYMax meet"
        >
          <Path
            d="M-10-44l4-18M-17-34l2-9M27-30l5-22M33-56l1-5"
            stroke={colors.text}
            strokeOpacity={0.28}
            strokeWidth={0.7}
            strokeLinecap="round"
          />
          <Lander x={0} y={0} rotation={13} hasFlame />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Percentages scale these with the height left above the text.
  moon: { position: 'absolute', top: '26%', left: '9%', width: '24%', height: '8%' },
  lander: { position: 'absolute', top: '19%', bottom: '29%', left: '33%', right: 0 },
});
