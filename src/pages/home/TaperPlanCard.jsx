import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';
import { listUpcomingSteps } from '../../shared/domain/taper';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { countDaysBetween } from '../../shared/utils/calendar';

export function TaperPlanCard({ taper: { plan, currentDay } }) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const [nextStep] = listUpcomingSteps(plan, currentDay.date);
  const dayCount = countDaysBetween(currentDay.date, nextStep.date);
  const dueText = dayCount === 1 ? 'tomorrow' : `in\u00A0${dayCount}\u00A0days`;

  return (
    <Card onPress={() => navigation.navigate('Taper')}>
      <RowContent
        icon={TrendingDown}
        iconColor="violet"
        title="Your taper"
        description={`Down to ${formatAmount(nextStep.limit, plan.unit)} ${dueText}`}
        trailingIcon={ChevronRight}
      />
    </Card>
  );
}
