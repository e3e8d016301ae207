import Check from 'lucide-react-native/icons/check';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectSavingsGoals } from '../../services/store/slices/savingsGoalSlice';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { listCompletedGoals } from '../../shared/domain/savingsGoals';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { toLocalDate } from '../../shared/utils/calendar';
import { formatGoalPrice } from '../common/progress/formatGoalPrice';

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
