import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';

export function useTriggerText(triggerIds) {
  const labelsById = useAppStore(selectTriggerLabels);
  return triggerIds.map(id => labelsById[id]).join(', ');
}
