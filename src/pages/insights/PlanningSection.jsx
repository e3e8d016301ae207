import { useNavigation } from '@react-navigation/native';
import Signpost from 'lucide-react-native/icons/signpost';

import { useInsightValue } from '../../services/store/hooks/insightHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../services/store/slices/insightSlice';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { getUpcomingForecast } from '../../shared/domain/insights/forecast';
import { ForecastSummary } from '../common/forecast/ForecastSummary';
import { IfThenPlanCard } from '../common/ifThenPlans/IfThenPlanCard';

/** The forecast, the newest plan and a link that starts another. */
export function PlanningSection() {
  const navigation = useNavigation();
  const forecast = useInsightValue(getUpcomingForecast);
  const newestPlan = useAppStore(state => selectIfThenPlans(state).at(-1));

  return (
    <Section title="Looking ahead">
      <ForecastSummary forecast={forecast} />
      {newestPlan && <IfThenPlanCard plan={newestPlan} />}
      <ListGroup>
        <ListRow
          icon={Signpost}
          iconColor="violet"
          title="Make an if-then plan"
          description="Decide what you’ll do before it hits."
          onPress={() => navigation.navigate('IfThenPlanEditor')}
        />
      </ListGroup>
    </Section>
  );
}
