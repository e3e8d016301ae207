import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { Stack } from '../../../shared/components/Stack';
import { listTriggerChanges } from '../../../shared/domain/insights/cravingTrends';
import { FindingCard } from './FindingCard';
import { TriggerRow } from './TriggerRow';

const MAX_ROW_COUNT = 5;

function describeTopTrigger([first, second], labelsById) {
  return first.count === second?.count
    ? 'No single trigger leads'
    : `“${labelsById[first.triggerId]}” came\u00A0up\u00A0${first.count === 1 ? 'once' : 'most'}`;
}

export function TopTriggersCard({ trend }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const triggers = listTriggerChanges(trend).slice(0, MAX_ROW_COUNT);

  if (triggers.length === 0) {
    return (
      <FindingCard
        title="No triggers tagged here"
        detail="When you log a craving, tap what set it off."
      />
    );
  }
  return (
    <FindingCard
      title={describeTopTrigger(triggers, labelsById)}
      detail={
        triggers[0].change === null
          ? 'Tap a trigger to plan for it'
          : 'Compared with the week before'
      }
    >
      <Stack>
        {triggers.map(trigger => (
          <TriggerRow
            key={trigger.triggerId}
            trigger={trigger}
            label={labelsById[trigger.triggerId]}
            maximumCount={triggers[0].count}
          />
        ))}
      </Stack>
    </FindingCard>
  );
}
