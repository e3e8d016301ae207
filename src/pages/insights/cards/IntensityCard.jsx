import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { LineChart } from '../charts/LineChart';
import { TrendFigure } from '../charts/TrendFigure';
import { FindingCard } from './FindingCard';
import { describeIntensity } from './trendFindings';

export function IntensityCard({ trend }) {
  const formatters = useFormatters();
  const means = trend.buckets.map(bucket => bucket.meanIntensity);

  return (
    <FindingCard {...describeIntensity(trend, formatters)}>
      {trend.meanIntensity !== null && (
        <TrendFigure name="Average intensity" trend={trend} values={means}>
          <LineChart
            values={means}
            referenceValue={trend.previousWeek?.meanIntensity ?? null}
            axisMaximum={MAX_INTENSITY}
          />
        </TrendFigure>
      )}
    </FindingCard>
  );
}
