import { StyleSheet } from 'react-native';

import { ChartLabel } from '../../../shared/components/charts/ChartLabel';
import { Row } from '../../../shared/components/Stack';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ChartFigure } from './ChartFigure';

const MONTHS_PER_QUARTER = 3;

function formatBucketLabel(firstDate, bucketUnit, formatDate) {
  const [year, month] = firstDate.split('-');
  switch (bucketUnit) {
    case 'day':
      return formatDate(firstDate, 'shortWeekday');
    case 'quarter':
      return `Q${Math.ceil(Number(month) / MONTHS_PER_QUARTER)} ’${year.slice(2)}`;
    case 'year':
      return year;
    default:
      return formatDate(firstDate, 'short');
  }
}

function DateAxis({ trend: { buckets, bucketUnit } }) {
  const { formatDate } = useFormatters();

  return (
    <Row gap="none">
      {buckets.map(bucket => (
        <ChartLabel key={bucket.firstDate} align="center" style={styles.label}>
          {formatBucketLabel(bucket.firstDate, bucketUnit, formatDate)}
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
      trend.bucketUnit === 'day'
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
