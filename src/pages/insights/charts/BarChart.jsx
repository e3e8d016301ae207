import { StyleSheet, View } from 'react-native';

import { Row } from '../../../shared/components/Stack';
import { colors } from '../../../shared/theme';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
// Keeps a single event from filling the chart.
const MIN_AXIS_MAXIMUM = 3;

/** Draws `bars`, each `{ value, isHighlighted }`, on an axis from 0. */
export function BarChart({ bars }) {
  const axisMaximum = Math.max(MIN_AXIS_MAXIMUM, ...bars.map(bar => bar.value));

  return (
    <Row align="flex-end" style={styles.bars}>
      {bars.map(({ value, isHighlighted }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * MAX_BAR_HEIGHT) },
            isHighlighted && styles.highlightedBar,
            value === 0 && styles.emptyBar,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 3 },
  bar: { flex: 1, borderRadius: 5, backgroundColor: colors.chartBar },
  highlightedBar: { backgroundColor: colors.amber },
  emptyBar: { backgroundColor: colors.track },
});
