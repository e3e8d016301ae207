import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { colors } from '../../../shared/theme';
import { CANVAS_SIZE, Layer } from './Canvas';

const RADIUS = 149;
const STROKE_WIDTH = 3;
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

/** A ring at the edge of the Canvas that fills clockwise with the animated `progress`. */
export function ProgressRing({ progress, color }) {
  return (
    <>
      <Layer>
        <Circle r={RADIUS} fill="none" stroke={colors.overlay} strokeWidth={STROKE_WIDTH} />
      </Layer>
      <HalfRing progress={progress} inputRange={[0, 0.5]} color={color} />
      <HalfRing progress={progress} inputRange={[0.5, 1]} color={color} style={styles.inverted} />
      <Layer style={getRotationStyle(progress, [0, 1], '360deg')}>
        <Circle cy={-RADIUS} r={7} fill={colors.text} />
      </Layer>
    </>
  );
}

const styles = StyleSheet.create({
  rightHalf: { flex: 1, marginLeft: CANVAS_SIZE / 2, overflow: 'hidden' },
  arc: { right: 0 },
  inverted: { transform: [{ rotate: '180deg' }] },
});
