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

export function CompletedGoals() {
  const goals = listCompletedGoals(useAppStore(selectSavingsGoals)).reverse();
  const { formatMoney, formatShortDate } = useFormatters();
  const today = useToday();

  if (goals.length === 0) {
    return null;
  }
  return (
    <Section title="Already reached">
      <ListGroup>
        {goals.map(({ id, name, price, currency, completedAt }) => (
          <ListRow
            key={id}
            icon={Check}
            iconColor="amber"
            title={name}
            description={`${formatMoney(price, currency)} · ${formatShortDate(toLocalDate(completedAt), today)}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
