import { useInsightValue } from '../../services/store/insightHooks';
import { buildLongRangeTrend } from '../../shared/domain/cravingTrends';
import { WeekdayHourCard } from './cards/WeekdayHourCard';
import { TrendCards } from './TrendCards';

/** The trends of the whole history, and the weekday-by-hour map. */
export function LongRangeInsights() {
  return <TrendCards trend={useInsightValue(buildLongRangeTrend)} timeCard={WeekdayHourCard} />;
}
