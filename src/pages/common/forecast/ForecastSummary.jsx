import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';

import { useAppStore } from '../../../services/store/StoreContext';
import { selectTriggerLabels } from '../../../services/store/triggerSlice';
import { Card } from '../../../shared/components/Card';
import { RowContent } from '../../../shared/components/ListRow';
import { SegmentedProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { MIN_FORECAST_DAY_COUNT } from '../../../shared/domain/forecast';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { usePlanLink } from '../plans/usePlanLink';
import { ForecastSheet } from './ForecastSheet';
import { describeMissingEvidence, describeUsualTrigger } from './forecastText';
import { ForecastTimeline } from './ForecastTimeline';

function ForecastHeading({ title, description }) {
  return (
    <RowContent
      icon={Radar}
      iconColor="amber"
      title={title}
      description={description}
      trailingIcon={ChevronRight}
    />
  );
}

function NextPeriod({ forecast }) {
  const { nextPeriod, isTomorrow } = forecast;
  const labelsById = useAppStore(selectTriggerLabels);
  const { plan } = usePlanLink(nextPeriod.triggerId);
  const hoursText = formatHourRange(nextPeriod, useFormatters());

  return (
    <>
      <ForecastHeading
        title={`Cravings likely ${hoursText}${isTomorrow ? ' tomorrow' : ''}`}
        description={describeUsualTrigger(nextPeriod, labelsById)}
      />
      <ForecastTimeline forecast={forecast} />
      {plan && <Text variant="captionStrong" color="violet">{`Your plan: ${plan.action}`}</Text>}
    </>
  );
}

function LearningProgress({ backtest }) {
  return (
    <>
      <ForecastHeading
        title="Your forecast is still learning"
        description={describeMissingEvidence(backtest)}
      />
      {backtest.dayCount < MIN_FORECAST_DAY_COUNT && (
        <SegmentedProgressBar
          color="amber"
          filledCount={backtest.dayCount}
          segmentCount={MIN_FORECAST_DAY_COUNT}
        />
      )}
    </>
  );
}

/** A card that opens the details of `forecast`, the result of `getUpcomingForecast`. */
export function ForecastSummary({ forecast }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card accessibilityHint="Opens the forecast" onPress={() => setIsSheetOpen(true)}>
        {forecast.isSupported ? (
          <NextPeriod forecast={forecast} />
        ) : (
          <LearningProgress backtest={forecast.backtest} />
        )}
      </Card>
      {isSheetOpen && <ForecastSheet forecast={forecast} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
