import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';

export const FRAME_SIZE = 320;
export const CLIP_RADIUS = 134;

const MIN_HEIGHT = 96;
const MAX_WINDOW_HEIGHT_FRACTION = 0.44;

/**
 * A square of FRAME_SIZE that centers its children and scales down to the available space.
 * `label` is its text equivalent.
 */
export function VisualFrame({ label, children }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [size, handleLayout] = useLayoutSize({ width: FRAME_SIZE, height: FRAME_SIZE });
  const scale = Math.min(FRAME_SIZE, size.width, size.height) / FRAME_SIZE;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.centered, styles.container, { maxHeight }]}
    >
      <View aria-hidden style={[styles.centered, styles.frame, { transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

/**
 * A centered SVG layer with the origin at its center. `style` may hold animated values. Android
 * allocates a bitmap of `width` by `height` for each layer.
 */
export function Layer({ width = FRAME_SIZE, height = width, style, children }) {
  return (
    <Animated.View style={[styles.layer, { width, height }, style]}>
      <Svg width={width} height={height} viewBox={getCenteredViewBox(width, height)}>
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
  frame: { position: 'absolute', width: FRAME_SIZE, height: FRAME_SIZE, overflow: 'hidden' },
  layer: { position: 'absolute' },
  clip: {
    position: 'absolute',
    width: 2 * CLIP_RADIUS,
    height: 2 * CLIP_RADIUS,
    borderRadius: CLIP_RADIUS,
    overflow: 'hidden',
  },
});
