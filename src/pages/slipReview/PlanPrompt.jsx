import Signpost from 'lucide-react-native/icons/signpost';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../services/store/slices/triggerSlice';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { useIfThenPlanLink } from '../common/ifThenPlans/useIfThenPlanLink';

/** Offers to make or revise the plan for `triggerId`, which is null for a slip without a trigger. */
export function PlanPrompt({ triggerId }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const { plan, openPlan } = useIfThenPlanLink(triggerId);
  const subject = triggerId === null ? 'this' : `“${labelsById[triggerId]}”`;

  return (
    <ListGroup>
      <ListRow
        icon={Signpost}
        iconColor="violet"
        title={plan ? `Revise your plan for ${subject}` : 'Make an if-then plan'}
        description={plan?.action ?? `Decide what you’ll do next time ${subject} comes up.`}
        onPress={openPlan}
      />
    </ListGroup>
  );
}
