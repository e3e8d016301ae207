import { useAppStore } from '../../../services/store/StoreContext';
import { selectTriggerLabels } from '../../../services/store/triggerSlice';
import { Stack } from '../../../shared/components/Stack';
import { DAYS_PER_WEEK } from '../../../shared/domain/calendar';
import { listTriggerChanges } from '../../../shared/domain/cravingTrends';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { FindingCard } from './FindingCard';
import { TriggerRow } from './TriggerRow';

const MAX_ROW_COUNT = 5;

function describeTopTrigger([first, second], labelsById) {
  return first.count === second?.count
    ? 'No single trigger leads'
    : `“${labelsById[first.triggerId]}” came up ${first.count === 1 ? 'once' : 'most'}`;
}

function describeComparison({ trackedDayCount }, { formatCount }) {
  return trackedDayCount < DAYS_PER_WEEK
    ? `Arrows compare with the week before, of which your log covers only ${formatCount(trackedDayCount, 'day')}.`
    : 'Arrows compare with the week before.';
}

export function TopTriggersCard({ trend }) {
  const formatters = useFormatters();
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
      detail="Tap a trigger to plan for it"
      footnote={trend.previousWeek ? describeComparison(trend.previousWeek, formatters) : undefined}
    >
      <Stack gap="sm">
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
