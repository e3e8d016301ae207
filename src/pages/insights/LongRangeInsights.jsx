import { useInsightValue } from '../../services/store/insightHooks';
import { useIsPremium } from '../../services/store/premiumHooks';
import { buildLongRangeTrend } from '../../shared/domain/cravingTrends';
import { LockedRangeCard } from './cards/LockedRangeCard';
import { WeekdayHourCard } from './cards/WeekdayHourCard';
import { TrendCards } from './TrendCards';

function LongRangeCards() {
  return <TrendCards trend={useInsightValue(buildLongRangeTrend)} timeCard={WeekdayHourCard} />;
}

/** The trends of the whole history, and the weekday-by-hour map. Both need Premium. */
export function LongRangeInsights() {
  return useIsPremium() ? <LongRangeCards /> : <LockedRangeCard />;
}
