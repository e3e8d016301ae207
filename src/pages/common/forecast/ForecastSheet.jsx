import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { selectRoutineChangedAt } from '../../../services/store/insightSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { selectTriggerLabels } from '../../../services/store/triggerSlice';
import { Button } from '../../../shared/components/Button';
import { RowContent } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { useToast } from '../../../shared/components/Toast';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { usePlanLink } from '../plans/usePlanLink';
import { describeMissingEvidence, describeUsualTrigger } from './forecastText';
import { ForecastTimeline } from './ForecastTimeline';

function PeriodRow({ period, onLeave }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const { plan, openPlan } = usePlanLink(period.triggerId);
  const hoursText = formatHourRange(period, useFormatters());
  const label = plan ? 'Edit plan' : 'Make a plan';

  function handlePress() {
    onLeave();
    openPlan();
  }

  return (
    <RowContent
      title={hoursText}
      titleVariant="headline"
      description={describeUsualTrigger(period, labelsById)}
    >
      <Button
        isCompact
        variant={plan ? 'secondary' : 'primary'}
        label={label}
        aria-label={`${label} for ${hoursText}`}
        onPress={handlePress}
      />
    </RowContent>
  );
}

function RoutineChangeButton({ onRestart }) {
  const { clock } = useServices();
  const showToast = useToast();
  const previousChangedAt = useAppStore(selectRoutineChangedAt);
  const setRoutineChangedAt = useAppStore(state => state.setRoutineChangedAt);

  const [restartForecast, isRestarting] = useAsyncAction(async () => {
    const { ok } = await setRoutineChangedAt(clock.getTimestamp());
    if (ok) {
      onRestart();
      showToast({
        message: 'Forecast restarted. Your log is unchanged.',
        onUndo: () => setRoutineChangedAt(previousChangedAt),
      });
    }
  });

  return (
    <Button
      isCompact
      variant="secondary"
      icon={RotateCcw}
      label="My routine changed"
      isLoading={isRestarting}
      onPress={restartForecast}
    />
  );
}

/** `forecast` is the result of `getUpcomingForecast`. */
export function ForecastSheet({ forecast, onClose }) {
  const { isSupported, isTomorrow, periods, backtest } = forecast;

  return (
    <Sheet title={isTomorrow ? 'Tomorrow’s forecast' : 'Today’s forecast'} onClose={onClose}>
      {isSupported ? (
        <>
          <ForecastTimeline forecast={forecast} />
          {periods.map(period => (
            <PeriodRow key={period.startHour} period={period} onLeave={onClose} />
          ))}
          <Notice
            title="Tested on your own log"
            message={`On past days, its three hours caught ${backtest.hitCount} of ${backtest.eventCount} cravings, counting at most one an hour. It forecasts the cravings you log, not relapse.`}
          />
        </>
      ) : (
        <Notice
          title="Still learning"
          message={`The forecast appears once it beats chance on your own log. ${describeMissingEvidence(backtest)}`}
        />
      )}
      <Text variant="caption" color="textSecondary">
        New job, new hours or a move? Restart the forecast and it learns again from now.
      </Text>
      <RoutineChangeButton onRestart={onClose} />
    </Sheet>
  );
}
