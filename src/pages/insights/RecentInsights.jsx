import { useInsightValue } from '../../services/store/insightHooks';
import { buildRecentTrend } from '../../shared/domain/cravingTrends';
import { TrendCards } from './TrendCards';

export function RecentInsights() {
  return <TrendCards trend={useInsightValue(buildRecentTrend)} />;
}
