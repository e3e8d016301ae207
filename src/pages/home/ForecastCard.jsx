import { useInsightValue } from '../../services/store/hooks/insightHooks';
import { findEarlyWarning } from '../../shared/domain/insights/earlyWarning';
import { getUpcomingForecast } from '../../shared/domain/insights/forecast';
import { ForecastSummary } from '../common/forecast/ForecastSummary';
import { EarlyWarningCard } from './EarlyWarningCard';

/** Shows the forecast once its backtest supports it, and until then an early warning, if any. */
export function ForecastCard() {
  const forecast = useInsightValue(getUpcomingForecast);
  const warning = useInsightValue(findEarlyWarning);

  if (forecast.isSupported) {
    return <ForecastSummary forecast={forecast} />;
  }
  return warning && <EarlyWarningCard warning={warning} />;
}
