import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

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
  const [scale, setScale] = useState(1);

  function updateScale({ nativeEvent: { layout } }) {
    setScale(Math.min(CANVAS_SIZE, layout.width, layout.height) / CANVAS_SIZE);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={updateScale}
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
      <Svg
        width={width}
        height={CANVAS_SIZE}
        viewBox={`${-width / 2} ${-CANVAS_SIZE / 2} ${width} ${CANVAS_SIZE}`}
      >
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
