import { useGoalProgress } from '../../services/store/hooks/useGoalProgress';
import { Stack } from '../../shared/components/Stack';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { Text } from '../../shared/components/Text';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { formatGoalPrice } from '../common/progress/formatGoalPrice';
import { GoalForecast } from './GoalForecast';
import { GoalPlanet } from './GoalPlanet';

// Rounding must not display 100% before the goal is reached.
const MAX_PENDING_FRACTION = 0.99;

export function GoalDetails({ goal }) {
  const progress = useGoalProgress(goal);
  const formatters = useFormatters();
  const { formatMoney, formatPercent } = formatters;
  const { status, fraction, savedAmount, remainingAmount } = progress;
  const isPending = remainingAmount > 0;
  const priceText = formatGoalPrice(goal, formatters);
  const percentText = formatPercent(Math.min(fraction, MAX_PENDING_FRACTION));

  return (
    <>
      <Stack gap="xs">
        <GoalPlanet fraction={fraction} />
        <Text variant="label" color="amber" align="center">
          {status === 'reached' ? 'Goal reached' : 'Saving for'}
        </Text>
        <Text role="heading" variant="title" align="center">
          {goal.name}
        </Text>
        <Text variant="headline" color="textSecondary" align="center">
          {isPending ? `${percentText} of ${priceText}` : priceText}
        </Text>
      </Stack>
      {isPending && (
        <StatGroup>
          <Stat value={formatMoney(savedAmount, goal.currency)} label="saved" color="amber" />
          <Stat value={formatMoney(remainingAmount, goal.currency)} label="to go" />
        </StatGroup>
      )}
      <GoalForecast progress={progress} />
    </>
  );
}
