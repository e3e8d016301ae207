import { useNavigation } from '@react-navigation/native';
import Signpost from 'lucide-react-native/icons/signpost';

import { useInsightValue } from '../../services/store/insightHooks';
import { selectIfThenPlans } from '../../services/store/insightSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { getUpcomingForecast } from '../../shared/domain/forecast';
import { ForecastSummary } from '../common/forecast/ForecastSummary';
import { IfThenPlanCard } from '../common/plans/IfThenPlanCard';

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
