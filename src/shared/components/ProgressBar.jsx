import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { createRange } from '../utils/arrays';
import { clampNumber } from '../utils/numbers';
import { Row } from './Stack';

// Both bars are decorative: the text beside them states the value.

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, color = 'primary' }) {
  const width = `${clampNumber(fraction, 0, 1) * 100}%`;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function SegmentedProgressBar({ filledCount, segmentCount, color = 'primary' }) {
  return (
    <Row aria-hidden gap="xs">
      {createRange(segmentCount).map(index => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.segment,
            index < filledCount && { backgroundColor: colors[color] },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.progressTrack,
    overflow: 'hidden',
  },
  segment: { flex: 1 },
});
