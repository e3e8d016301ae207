import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { Glow } from '../../../shared/components/svg/Glow';
import { SegmentedRing } from '../../../shared/components/svg/SegmentedRing';
import { CALIBRATION_RUN_COUNT } from '../../../shared/domain/diagnostics/diagnostics';
import { colors } from '../../../shared/theme';

const SIZE = 120;

/** `icon` inside a ring that has one lit segment for each completed calibration run. */
export function CalibrationDial({ icon: Icon, color, calibrationCount }) {
  const accent = colors[color];

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={SIZE} height={SIZE} viewBox={getCenteredViewBox(SIZE)}>
        <Glow radiusX={SIZE / 2} color={accent} opacity={0.9} />
        <Circle r={36} fill={colors.tabBar} stroke={accent} strokeOpacity={0.4} />
        <SegmentedRing
          radius={52}
          segmentCount={CALIBRATION_RUN_COUNT}
          filledCount={calibrationCount}
          gapDegrees={13}
          strokeWidth={6}
          color={accent}
        />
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
