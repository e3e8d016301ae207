import Signpost from 'lucide-react-native/icons/signpost';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { useIfThenPlanLink } from './useIfThenPlanLink';

/** Offers to make or revise the plan for the first of `triggerIds`, which may be empty. */
export function PlanPrompt({ triggerIds }) {
  const triggerId = triggerIds[0] ?? null;
  const labelsById = useAppStore(selectTriggerLabels);
  const { plan, openPlan } = useIfThenPlanLink(triggerId);
  const subject = triggerId === null ? 'this' : `“${labelsById[triggerId]}”`;

  return (
    <ListGroup>
      <ListRow
        icon={Signpost}
        iconColor="violet"
        title={plan ? `Revise your plan for ${subject}` : 'Make an if-then plan'}
        description={plan?.action ?? `Be ready next time ${subject} comes up.`}
        onPress={openPlan}
      />
    </ListGroup>
  );
}
