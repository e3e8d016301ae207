import { useFormatters } from '../../../shared/hooks/useFormatters';
import { BarChart } from '../charts/BarChart';
import { TrendFigure } from '../charts/TrendFigure';
import { FindingCard } from './FindingCard';
import { describeRateTrend, describeWeekCount } from './trendFindings';

export function CravingCountCard({ trend }) {
  const formatters = useFormatters();
  const describeTrend = trend.bucketDays === 1 ? describeWeekCount : describeRateTrend;
  const rates = trend.buckets.map(bucket => bucket.dailyRate);
  const bars = rates.map((rate, index) => ({
    value: rate ?? 0,
    label: rate === null ? undefined : formatters.formatNumber(rate),
    isHighlighted: index === rates.length - 1,
  }));

  return (
    <FindingCard {...describeTrend(trend, formatters)}>
      <TrendFigure name="Cravings a day" trend={trend} values={rates}>
        <BarChart bars={bars} highlightColor="primary" />
      </TrendFigure>
    </FindingCard>
  );
}
