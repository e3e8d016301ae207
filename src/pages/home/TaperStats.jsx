import { useNavigation } from '@react-navigation/native';

import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { listUpcomingSteps } from '../../shared/domain/taper';
import { calculateTaperSavings } from '../../shared/domain/taperCosts';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { countDaysBetween } from '../../shared/utils/calendar';
import { NextMilestoneCard } from './NextMilestoneCard';
import { StatCard } from './StatCard';

export function TaperStats({ taper: { plan, currentDay, records } }) {
  const navigation = useNavigation();
  const { formatAmount, formatCount, formatMoney, formatWholeMoney } = useFormatters();
  const steps = listUpcomingSteps(plan, currentDay.date);
  const [nextStep] = steps;
  const daysUntilStep = countDaysBetween(currentDay.date, nextStep.date);
  const savings = calculateTaperSavings(records, currentDay.date);
  const openTaperPage = () => navigation.navigate('Taper');

  return (
    <>
      <Row wrap align="stretch">
        <StatCard
          label="Saved by tapering"
          value={formatMoney(savings, records.profile.currency)}
          shortValue={formatWholeMoney(Math.floor(savings), records.profile.currency)}
          valueColor="amber"
          caption="up to yesterday"
        />
        <StatCard
          label="Next step down"
          value={daysUntilStep === 1 ? 'Tomorrow' : `In ${daysUntilStep} days`}
          caption={`to ${formatAmount(nextStep.limit, plan.unit)}`}
          onPress={openTaperPage}
        />
      </Row>
      <Row wrap align="stretch">
        <StatCard
          label="Your taper"
          value={`${formatCount(steps.length, 'step')} left`}
          onPress={openTaperPage}
        >
          <Text variant="captionStrong" color="primary">
            See the plan
          </Text>
        </StatCard>
        <NextMilestoneCard />
      </Row>
    </>
  );
}
