import Check from 'lucide-react-native/icons/check';

import { selectSavingsGoals } from '../../services/store/savingsGoalSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { toLocalDate } from '../../shared/domain/calendar';
import { listCompletedGoals } from '../../shared/domain/savingsGoals';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useToday } from '../../shared/hooks/useNow';
import { formatGoalPrice } from '../common/savingsGoal/formatGoalPrice';

export function CompletedGoals() {
  const goals = listCompletedGoals(useAppStore(selectSavingsGoals)).reverse();
  const formatters = useFormatters();
  const today = useToday();

  if (goals.length === 0) {
    return null;
  }
  return (
    <Section title="Already reached">
      <ListGroup>
        {goals.map(goal => (
          <ListRow
            key={goal.id}
            icon={Check}
            iconColor="amber"
            title={goal.name}
            description={`${formatGoalPrice(goal, formatters)} · ${formatters.formatShortDate(toLocalDate(goal.completedAt), today)}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
