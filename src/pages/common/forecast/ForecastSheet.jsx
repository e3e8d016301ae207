import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectRoutineChangedAt } from '../../../services/store/slices/insightSlice';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { SegmentedProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/RowContent';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { useToast } from '../../../shared/components/Toast';
import { MIN_FORECAST_DAY_COUNT } from '../../../shared/domain/insights/forecast';
import { formatHourRange } from '../../../shared/format/hourRange';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { colors, spacing } from '../../../shared/theme';
import { PlanPill } from '../ifThenPlans/PlanPill';
import { useIfThenPlanLink } from '../ifThenPlans/useIfThenPlanLink';
import { ForecastLandscape } from './ForecastLandscape';
import { describeMissingEvidence, describeUsualTrigger } from './forecastTexts';

function PeriodRow({ period, onLeave }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const { plan, openPlan } = useIfThenPlanLink(period.triggerId);
  const hoursText = formatHourRange(period, useFormatters());

  function handlePress() {
    onLeave();
    openPlan();
  }

  return (
    <Card
      gap="sm"
      accessibilityHint={plan ? 'Edits your plan' : 'Starts a plan'}
      onPress={handlePress}
      style={styles.period}
    >
      <RowContent
        title={hoursText}
        titleVariant="headline"
        description={describeUsualTrigger(period, labelsById)}
      >
        <PlanPill hasPlan={plan !== undefined} />
      </RowContent>
      {plan && <Text variant="captionStrong" color="violet">{`Your plan: ${plan.action}`}</Text>}
    </Card>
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
      variant="text"
      icon={RotateCcw}
      label="My routine changed"
      accessibilityHint="Restarts the forecast from now"
      isLoading={isRestarting}
      onPress={restartForecast}
    />
  );
}

function LearningProgress({ backtest, onLeave }) {
  const navigation = useNavigation();

  function openCravingForm() {
    onLeave();
    navigation.navigate('LogEntry', { kind: 'craving' });
  }

  return (
    <>
      <CenteredHeading
        variant="subtitle"
        title="Learning your hours"
        message={describeMissingEvidence(backtest)}
      />
      {backtest.dayCount < MIN_FORECAST_DAY_COUNT && (
        <SegmentedProgressBar
          color="amber"
          filledCount={backtest.dayCount}
          segmentCount={MIN_FORECAST_DAY_COUNT}
        />
      )}
      <Button
        icon={Plus}
        label="Log a craving"
        onPress={openCravingForm}
        style={styles.logButton}
      />
    </>
  );
}

/** `forecast` is the result of `getUpcomingForecast`. */
export function ForecastSheet({ forecast, onClose }) {
  const { isSupported, isTomorrow, periods, backtest } = forecast;

  return (
    <Sheet title={isTomorrow ? 'Tomorrow’s forecast' : 'Today’s forecast'} onClose={onClose}>
      <ForecastLandscape forecast={forecast} />
      {isSupported ? (
        <>
          {periods.map(period => (
            <PeriodRow key={period.startHour} period={period} onLeave={onClose} />
          ))}
          <Text variant="caption" color="textSecondary" align="center">
            {`On past days it caught ${backtest.hitCount} of your ${backtest.eventCount} craving hours. It forecasts logged cravings, not relapse.`}
          </Text>
        </>
      ) : (
        <LearningProgress backtest={backtest} onLeave={onClose} />
      )}
      <RoutineChangeButton onRestart={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  period: { paddingVertical: spacing.md, backgroundColor: colors.surfaceRaised },
  logButton: { marginTop: spacing.sm },
});
