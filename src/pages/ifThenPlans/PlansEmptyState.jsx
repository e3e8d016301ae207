import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectTriggerLabels, selectTriggers } from '../../services/store/slices/triggerSlice';
import { EmptyState } from '../../shared/components/EmptyState';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { getPlanCondition } from '../../shared/content/planSuggestions';
import { useIfThenPlanLink } from '../common/ifThenPlans/useIfThenPlanLink';
import { FlightPathIllustration } from './FlightPathIllustration';

const SUGGESTED_TRIGGER_COUNT = 3;

function SuggestedTriggerRow({ triggerId }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const { openPlan } = useIfThenPlanLink(triggerId);

  return <ListRow title={`If ${getPlanCondition(triggerId, labelsById)}…`} onPress={openPlan} />;
}

/** Offers to start a plan for one of the most used triggers. */
export function PlansEmptyState() {
  const triggers = useAppStore(selectTriggers);

  return (
    <EmptyState
      illustration={<FlightPathIllustration />}
      title="Decide before it hits"
      message="Pick a trigger and one thing you’ll do instead. SOS reminds you of it."
    >
      <ListGroup>
        {triggers.slice(0, SUGGESTED_TRIGGER_COUNT).map(({ id }) => (
          <SuggestedTriggerRow key={id} triggerId={id} />
        ))}
      </ListGroup>
    </EmptyState>
  );
}
