import { Animated, StyleSheet } from 'react-native';

import { Drawing, getCenteredViewBox } from '../../../shared/components/svg/Drawing';

/**
 * Draws SVG `children` within `radius` of the point on `path` that is `offset` ahead of the
 * animated `distance`. All lengths are in field units, and `scale` is points per field unit.
 */
export function PathSprite({ path, distance, offset = 0, radius, scale, children }) {
  const lapDistance = Animated.modulo(Animated.add(distance, path.length + offset), path.length);
  const interpolateAxis = axis =>
    lapDistance.interpolate({
      inputRange: path.points.map(point => point.distance),
      outputRange: path.points.map(point => (point[axis] - radius) * scale),
    });
  const size = 2 * radius * scale;
  const transform = [{ translateX: interpolateAxis('x') }, { translateY: interpolateAxis('y') }];

  return (
    <Animated.View style={[styles.sprite, { width: size, height: size, transform }]}>
      <Drawing viewBox={getCenteredViewBox(2 * radius)}>{children}</Drawing>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
});
