import TrendingDown from 'lucide-react-native/icons/trending-down';

import { useAttemptValue } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTaperRecords } from '../../../services/store/slices/taperSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { calculateAttemptTaperSavings } from '../../../shared/domain/profile/quitAttempts';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { RouteRow } from '../RouteRow';

/** Links the last taper. A closed attempt's row already includes the savings of its taper. */
export function TaperSection() {
  const { profile, taperPlans } = useAppStore(selectTaperRecords);
  const savings = useAttemptValue(calculateAttemptTaperSavings);
  const { formatAmount, formatDate, formatMoney } = useFormatters();

  if (taperPlans.length === 0) {
    return null;
  }
  const { limits, unit, startDate } = taperPlans[0];
  const startText = `Began ${formatDate(startDate, 'medium')}`;
  const savingsText = `${formatMoney(savings, profile.currency)}\u00A0saved`;

  return (
    <Section title="Your taper">
      <ListGroup>
        <RouteRow
          icon={TrendingDown}
          iconColor="blue"
          title={`From ${formatAmount(limits[0], unit)} a day`}
          description={savings > 0 ? `${startText} · ${savingsText}` : startText}
          routeName="Taper"
        />
      </ListGroup>
    </Section>
  );
}
