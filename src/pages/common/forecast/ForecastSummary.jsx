import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { Card } from '../../../shared/components/Card';
import { RowContent } from '../../../shared/components/RowContent';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ForecastSheet } from './ForecastSheet';
import { describeMissingEvidence, describeUsualTrigger } from './forecastTexts';

function describeForecast(
  { isSupported, isTomorrow, nextPeriod, backtest },
  labelsById,
  formatters,
) {
  if (!isSupported) {
    return {
      title: 'Your forecast is still learning',
      description: describeMissingEvidence(backtest),
    };
  }
  return {
    title: `Cravings likely ${formatHourRange(nextPeriod, formatters)}${isTomorrow ? ' tomorrow' : ''}`,
    description: describeUsualTrigger(nextPeriod, labelsById),
  };
}

/** A one-row card that opens the details of `forecast`, the result of `getUpcomingForecast`. */
export function ForecastSummary({ forecast }) {
  const formatters = useFormatters();
  const labelsById = useAppStore(selectTriggerLabels);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card accessibilityHint="Opens the forecast" onPress={() => setIsSheetOpen(true)}>
        <RowContent
          icon={Radar}
          iconColor="amber"
          trailingIcon={ChevronRight}
          {...describeForecast(forecast, labelsById, formatters)}
        />
      </Card>
      {isSheetOpen && <ForecastSheet forecast={forecast} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
