import { Animated, StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { colors, radii } from '../../../shared/theme';
import { FRAME_SIZE, Layer } from './VisualFrame';

const RADIUS = 149;
const STROKE_WIDTH = 3;
const DOT_RADIUS = 7;
const LEFT_HALF_PATH = `M0 ${RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${-RADIUS}`;

function getRotationStyle(progress, inputRange, endAngle) {
  const rotate = progress.interpolate({
    inputRange,
    outputRange: ['0deg', endAngle],
    extrapolate: 'clamp',
  });
  return { transform: [{ rotate }] };
}

// The native driver cannot animate a stroke's length, so a semicircle rotates into a clipped half.
function HalfRing({ progress, inputRange, color, style }) {
  return (
    <View style={[StyleSheet.absoluteFill, style]}>
      <View style={styles.rightHalf}>
        <Layer style={[styles.arc, getRotationStyle(progress, inputRange, '180deg')]}>
          <Path d={LEFT_HALF_PATH} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} />
        </Layer>
      </View>
    </View>
  );
}

/** A ring at the edge of the VisualFrame that fills clockwise with the animated `progress`. */
export function ProgressRing({ progress, color }) {
  return (
    <>
      <View style={styles.track} />
      <HalfRing progress={progress} inputRange={[0, 0.5]} color={color} />
      <HalfRing progress={progress} inputRange={[0.5, 1]} color={color} style={styles.inverted} />
      <Animated.View
        style={[StyleSheet.absoluteFill, getRotationStyle(progress, [0, 1], '360deg')]}
      >
        <View style={styles.dot} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    width: 2 * RADIUS + STROKE_WIDTH,
    height: 2 * RADIUS + STROKE_WIDTH,
    borderRadius: radii.pill,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.overlay,
  },
  dot: {
    alignSelf: 'center',
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    marginTop: FRAME_SIZE / 2 - RADIUS - DOT_RADIUS,
    borderRadius: DOT_RADIUS,
    backgroundColor: colors.text,
  },
  rightHalf: { flex: 1, marginLeft: FRAME_SIZE / 2, overflow: 'hidden' },
  arc: { right: 0 },
  inverted: { transform: [{ rotate: '180deg' }] },
});
