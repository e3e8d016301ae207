import { Animated, StyleSheet, View } from 'react-native';

import { useEntranceProgress } from '../../../shared/hooks/useEntranceProgress';
import { radii } from '../../../shared/theme';
import { BadgeEmblem } from './BadgeEmblem';
import { FAMILY_STYLES } from './familyStyles';

const DURATION_MS = 1100;
// The progress at the start, at impact, at the top of the rebound and at rest.
const KEYFRAMES = [0, 0.7, 0.9, 1];

/** A BadgeEmblem that drops into position on mount and emits a ring on impact. */
export function AnimatedEmblem({ badge, size }) {
  const progress = useEntranceProgress(DURATION_MS);
  const interpolateKeyframes = outputRange =>
    progress.interpolate({ inputRange: KEYFRAMES, outputRange });

  const ringStyle = {
    borderColor: FAMILY_STYLES[badge.familyId].color,
    opacity: interpolateKeyframes([0, 0, 0.7, 0]),
    transform: [{ scale: interpolateKeyframes([0.5, 0.5, 0.9, 1.1]) }],
  };
  const emblemStyle = {
    opacity: interpolateKeyframes([0, 1, 1, 1]),
    transform: [
      { translateY: interpolateKeyframes([-size / 4, 0, 0, 0]) },
      { scale: interpolateKeyframes([1.6, 0.9, 1.04, 1]) },
      { rotate: interpolateKeyframes(['-14deg', '0deg', '0deg', '0deg']) },
    ],
  };

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ringStyle]} />
      <Animated.View style={emblemStyle}>
        <BadgeEmblem badge={badge} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: radii.pill },
});
