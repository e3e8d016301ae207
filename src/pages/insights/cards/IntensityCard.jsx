import { compareIntensities } from '../../../shared/domain/insights/cravingComparisons';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { LineChart } from '../charts/LineChart';
import { TrendFigure } from '../charts/TrendFigure';
import { FindingCard } from './FindingCard';
import { describeIntensity } from './trendTexts';

export function IntensityCard({ trend }) {
  const formatters = useFormatters();
  const means = trend.buckets.map(bucket => bucket.meanIntensity);
  const weekComparison = trend.bucketUnit === 'day' ? compareIntensities(trend) : null;

  return (
    <FindingCard {...describeIntensity(trend, formatters)}>
      {trend.meanIntensity !== null && (
        <TrendFigure name="Average intensity" trend={trend} values={means}>
          <LineChart values={means} referenceValue={weekComparison?.first ?? null} />
        </TrendFigure>
      )}
    </FindingCard>
  );
}
