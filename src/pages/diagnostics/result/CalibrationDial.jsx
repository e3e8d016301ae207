import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Glow } from '../../../shared/components/scene/Glow';
import { createRange } from '../../../shared/domain/arrays';
import { CALIBRATION_RUN_COUNT } from '../../../shared/domain/diagnostics';
import { colors } from '../../../shared/theme';

const SIZE = 120;
const RADIUS = 52;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_DEGREES = 360 / CALIBRATION_RUN_COUNT;
const GAP_DEGREES = 13;
const ARC_LENGTH = (CIRCUMFERENCE * (SEGMENT_DEGREES - GAP_DEGREES)) / 360;

/** `icon` inside a ring that has one lit segment for each completed calibration run. */
export function CalibrationDial({ icon: Icon, color, calibrationCount }) {
  const accent = colors[color];

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Glow y={0} radiusX={SIZE / 2} color={accent} opacity={0.9} />
        <Circle r={36} fill={colors.tabBar} stroke={accent} strokeOpacity={0.4} />
        {createRange(CALIBRATION_RUN_COUNT).map(index => (
          <Circle
            key={index}
            r={RADIUS}
            fill="none"
            stroke={accent}
            strokeOpacity={index < calibrationCount ? 1 : 0.2}
            strokeWidth={6}
            strokeLinecap="round"
            strokeDasharray={[ARC_LENGTH, CIRCUMFERENCE]}
            transform={`rotate(${index * SEGMENT_DEGREES + GAP_DEGREES / 2 - 90})`}
          />
        ))}
      </Svg>
      <View style={styles.icon}>
        <Icon size={34} color={accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
