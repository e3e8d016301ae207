import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';

export const CANVAS_SIZE = 320;
export const CLIP_RADIUS = 134;

const MIN_HEIGHT = 130;
const MAX_WINDOW_HEIGHT_FRACTION = 0.44;

/**
 * A square of CANVAS_SIZE that centers its children and scales down to the available space.
 * `label` is its text equivalent.
 */
export function Canvas({ label, children }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [size, handleLayout] = useLayoutSize({ width: CANVAS_SIZE, height: CANVAS_SIZE });
  const scale = Math.min(CANVAS_SIZE, size.width, size.height) / CANVAS_SIZE;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.centered, styles.container, { maxHeight }]}
    >
      <View aria-hidden style={[styles.centered, styles.canvas, { transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

/** An SVG layer with its origin at the center of the Canvas. `style` may hold animated values. */
export function Layer({ width = CANVAS_SIZE, style, children }) {
  return (
    <Animated.View style={[styles.layer, { width }, style]}>
      <Svg width={width} height={CANVAS_SIZE} viewBox={getCenteredViewBox(width, CANVAS_SIZE)}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** Clips its Layers to a circle of CLIP_RADIUS. */
export function CircularClip({ children }) {
  return <View style={[styles.centered, styles.clip]}>{children}</View>;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  container: { flexGrow: 1, minHeight: MIN_HEIGHT },
  canvas: { position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE, overflow: 'hidden' },
  layer: { position: 'absolute', height: CANVAS_SIZE },
  clip: {
    position: 'absolute',
    width: 2 * CLIP_RADIUS,
    height: 2 * CLIP_RADIUS,
    borderRadius: CLIP_RADIUS,
    overflow: 'hidden',
  },
});
