import { StyleSheet } from 'react-native';

import { Row } from '../../../shared/components/Stack';
import { RECENT_WEEK_COUNT } from '../../../shared/domain/cravingTrends';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ChartLabel } from '../../common/ChartLabel';
import { ChartFigure } from './ChartFigure';

/** Labels every day or recent week, and only the ends of a longer range. */
function DateAxis({ trend: { buckets, bucketDays, firstDate, lastDate } }) {
  const { formatDate } = useFormatters();

  if (bucketDays > 1 && buckets.length > RECENT_WEEK_COUNT) {
    return (
      <Row justify="space-between">
        <ChartLabel>{formatDate(firstDate, 'medium')}</ChartLabel>
        <ChartLabel>{formatDate(lastDate, 'medium')}</ChartLabel>
      </Row>
    );
  }
  return (
    <Row gap="none">
      {buckets.map(bucket => (
        <ChartLabel key={bucket.firstDate} align="center" style={styles.label}>
          {formatDate(bucket.firstDate, bucketDays === 1 ? 'shortWeekday' : 'short')}
        </ChartLabel>
      ))}
    </Row>
  );
}

/**
 * Adds a date axis and a text equivalent to the chart in `children`. `values` has a number or null
 * for each bucket of `trend`, and `name` says what they measure.
 */
export function TrendFigure({ name, trend, values, children }) {
  const { formatDate, formatNumber } = useFormatters();
  const valueTexts = trend.buckets.flatMap(({ firstDate }, index) => {
    const dateText =
      trend.bucketDays === 1
        ? formatDate(firstDate, 'weekday')
        : `From ${formatDate(firstDate, 'medium')}`;
    return values[index] === null ? [] : [`${dateText}: ${formatNumber(values[index])}`];
  });

  return (
    <ChartFigure label={`${name}. ${valueTexts.join('. ')}.`}>
      {children}
      <DateAxis trend={trend} />
    </ChartFigure>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
