import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useGoalProgress } from '../../services/store/hooks/useGoalProgress';
import { selectActiveGoal } from '../../services/store/slices/savingsGoalSlice';
import { Card } from '../../shared/components/Card';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { RowContent } from '../../shared/components/RowContent';
import { Text } from '../../shared/components/Text';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { formatGoalPrice } from '../common/progress/formatGoalPrice';

function GoalRow({ icon = PiggyBank, title, description }) {
  return (
    <RowContent
      icon={icon}
      iconColor="amber"
      title={title}
      description={description}
      trailingIcon={ChevronRight}
    />
  );
}

function GoalSummary({ goal }) {
  const { name, currency } = goal;
  const { status, fraction, savedAmount, expectedDate } = useGoalProgress(goal);
  const formatters = useFormatters();
  const { formatInlineDate, formatMoney } = formatters;
  const today = useToday();
  const priceText = formatGoalPrice(goal, formatters);

  if (status === 'currencyMismatch') {
    return <GoalRow title={name} description="Price it in your new currency" />;
  }
  if (status === 'reached') {
    return <GoalRow icon={PartyPopper} title={name} description={`Goal reached · ${priceText}`} />;
  }
  return (
    <>
      <GoalRow title={name} description={`${formatMoney(savedAmount, currency)} of ${priceText}`} />
      <ProgressBar fraction={fraction} color="amber" />
      {expectedDate !== undefined && (
        <Text variant="caption" color="textSecondary">
          {`Expected ${formatInlineDate(expectedDate, today)}`}
        </Text>
      )}
    </>
  );
}

export function SavingsGoalCard() {
  const navigation = useNavigation();
  const goal = useAppStore(selectActiveGoal);

  return (
    <Card onPress={() => navigation.navigate('SavingsGoal')}>
      {goal ? (
        <GoalSummary goal={goal} />
      ) : (
        <GoalRow title="Set a savings goal" description="Put the money to use" />
      )}
    </Card>
  );
}
