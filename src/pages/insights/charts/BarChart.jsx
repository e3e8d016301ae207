import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../../shared/components/Stack';
import { colors } from '../../../shared/theme';
import { ChartLabel } from '../../common/ChartLabel';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
// Keeps a single event from filling the chart.
const MIN_AXIS_MAXIMUM = 3;
// 3:1 against the card.
const BAR_COLOR = '#5A62BE';

/**
 * Draws `bars`, each `{ value, label, isHighlighted }`, on an axis from 0. `label` is optional, and
 * `highlightColor` is a key of `colors`.
 */
export function BarChart({ bars, highlightColor }) {
  const axisMaximum = Math.max(MIN_AXIS_MAXIMUM, ...bars.map(bar => bar.value));

  return (
    <Row align="flex-end" style={styles.bars}>
      {bars.map(({ value, label, isHighlighted }, index) => (
        <Stack key={index} fill gap="xs" align="center">
          {label !== undefined && (
            <ChartLabel color={isHighlighted ? 'text' : 'textSecondary'}>{label}</ChartLabel>
          )}
          <View
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * MAX_BAR_HEIGHT) },
              isHighlighted && { backgroundColor: colors[highlightColor] },
              value === 0 && styles.emptyBar,
            ]}
          />
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 3 },
  bar: {
    width: '100%',
    maxWidth: 32,
    borderRadius: 5,
    backgroundColor: BAR_COLOR,
  },
  emptyBar: { backgroundColor: colors.track },
});
