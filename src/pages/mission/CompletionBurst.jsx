import { Animated, StyleSheet } from 'react-native';

import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors, radii } from '../../shared/theme';
import { createRange } from '../../shared/utils/arrays';

const DURATION_MS = 1100;
const PARTICLE_COUNT = 16;
const PARTICLE_COLORS = [colors.primary, colors.amber, colors.violet, colors.text];
const PARTICLE_DISTANCES = [46, 72];

/** Particles that fly outward once from the center of a parent that centers its children. */
export function CompletionBurst() {
  const progress = useEntranceProgress(DURATION_MS);
  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });

  return createRange(PARTICLE_COUNT).map(index => {
    const distance = PARTICLE_DISTANCES[index % PARTICLE_DISTANCES.length];
    const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
    const transform = [
      { rotate: `${(360 * index) / PARTICLE_COUNT}deg` },
      { translateY: Animated.multiply(progress, distance) },
    ];
    return (
      <Animated.View
        key={index}
        style={[styles.particle, { backgroundColor, opacity, transform }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    width: 4,
    height: 10,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
