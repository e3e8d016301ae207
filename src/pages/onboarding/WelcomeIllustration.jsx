import { Animated, StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Drawing } from '../../shared/components/svg/Drawing';
import { Lander } from '../../shared/components/svg/Lander';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { StarField } from '../../shared/components/svg/StarField';
import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors, gradients } from '../../shared/theme';
import { GROUND_ASPECT_RATIO } from './DawnBackdrop';

const DESCENT_DURATION_MS = 3200;
const STAR_FIELD_SIZE = 390;

/** The foreground of DawnBackdrop. It stays within its own bounds, clear of the page's header. */
export function WelcomeIllustration() {
  const progress = useEntranceProgress(DESCENT_DURATION_MS);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });

  return (
    <View
      accessible
      role="img"
      aria-label="A lander descends toward a planet at dawn"
      style={styles.illustration}
    >
      <View style={styles.sky}>
        <Drawing
          viewBox={`0 0 ${STAR_FIELD_SIZE} ${STAR_FIELD_SIZE}`}
          preserveAspectRatio="xMidYMin slice"
        >
          <StarField width={STAR_FIELD_SIZE} height={STAR_FIELD_SIZE} />
        </Drawing>
        <View style={styles.planet}>
          <Drawing viewBox="-42 -23 84 46">
            <RingedPlanet x={0} y={0} shadowColor={gradients.accent[0]} />
          </Drawing>
        </View>
      </View>
      <View style={styles.ground} />
      <Animated.View style={[styles.lander, { transform: [{ scale }] }]}>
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
  illustration: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 72 },
  ground: { aspectRatio: GROUND_ASPECT_RATIO },
  // Percentages scale these with the height left above the text.
  planet: {
    position: 'absolute',
    top: '16%',
    left: '6%',
    width: '24%',
    height: '16%',
    minHeight: 16,
  },
  lander: {
    position: 'absolute',
    top: '3%',
    bottom: '34%',
    left: '33%',
    right: 0,
    transformOrigin: 'right top',
  },
});
