import { Animated, StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Drawing } from '../../shared/components/svg/Drawing';
import { Lander } from '../../shared/components/svg/Lander';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors, gradients } from '../../shared/theme';
import { DawnBackdrop } from './DawnBackdrop';

const DESCENT_DURATION_MS = 3200;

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
      <View style={styles.planet}>
        <Drawing viewBox="-42 -23 84 46">
          <RingedPlanet x={0} y={0} shadowColor={gradients.accent[0]} />
        </Drawing>
      </View>
      <Animated.View style={[styles.lander, { transform }]}>
        <Drawing viewBox="-45 -72 90 114" preserveAspectRatio="xMidYMax meet">
          <Path
            d="M-10-44l4-18M-17-34l2-9M27-30l5-22M33-56l1-5"
            stroke={colors.text}
            strokeOpacity={0.28}
            strokeWidth={0.7}
            strokeLinecap="round"
          />
          <Lander x={0} y={0} rotation={13} hasFlame />
        </Drawing>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Percentages scale these with the height left above the text.
  planet: { position: 'absolute', top: '26%', left: '9%', width: '24%', height: '8%' },
  lander: { position: 'absolute', top: '19%', bottom: '29%', left: '33%', right: 0 },
});
