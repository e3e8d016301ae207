import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { ChartLabel } from '../../../shared/components/charts/ChartLabel';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, spacing } from '../../../shared/theme';
import { TrendFigure } from '../charts/TrendFigure';
import { listBucketPeaks } from './listBucketPeaks';
import { describeCount, describeCountChange, describeDates } from './trendTexts';

function CountFinding({ trend }) {
  const formatters = useFormatters();
  const { countText, unitText } = describeCount(trend, formatters);
  const { text, isDecrease } = describeCountChange(trend, formatters);

  return (
    <Stack gap="none">
      <Row
        accessible
        role="heading"
        aria-label={`${countText} ${unitText}`}
        wrap
        gap="none"
        align="baseline"
      >
        <Text variant="display" style={styles.count}>
          {countText}
        </Text>
        <Text variant="headline">{unitText}</Text>
      </Row>
      <Text variant="bodyStrong" color={isDecrease ? 'primary' : 'textOnGradient'}>
        {text}
      </Text>
    </Stack>
  );
}

/** The count of `trend` above a peak for each bucket. `children` are buttons beside `title`. */
export function CravingCountCard({ title, trend, children }) {
  const formatters = useFormatters();
  const rates = trend.buckets.map(bucket => bucket.dailyRate);

  return (
    <Card gap="none" isPadded={false} style={styles.card}>
      <Landscape isHighlighted peaks={listBucketPeaks(trend.buckets)}>
        <Stack gap="none" style={styles.sky}>
          <Row gap="sm">
            <Stack accessible fill gap="none">
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textOnGradient">
                {describeDates(trend, formatters)}
              </Text>
            </Stack>
            {children}
          </Row>
          <CountFinding trend={trend} />
        </Stack>
      </Landscape>
      <Stack gap="sm" style={styles.axis}>
        <TrendFigure name="Cravings a day" trend={trend} values={rates}>
          <Row gap="none">
            {rates.map((rate, index) => (
              <ChartLabel
                key={index}
                variant="bodyStrong"
                color={index === rates.length - 1 ? 'primary' : 'text'}
                align="center"
                style={styles.rate}
              >
                {rate === null ? '–' : formatters.formatNumber(rate)}
              </ChartLabel>
            ))}
          </Row>
        </TrendFigure>
        {trend.bucketUnit !== 'day' && (
          <Text variant="caption" color="textSecondary" align="center">
            {`Daily average by ${trend.bucketUnit}`}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  sky: { padding: spacing.lg, paddingBottom: spacing.md },
  count: { marginRight: spacing.md },
  // The 1-point overlap hides the seam below a landscape of fractional height.
  axis: { marginTop: -1, paddingBottom: spacing.md, backgroundColor: colors.surface },
  rate: { flex: 1 },
});
