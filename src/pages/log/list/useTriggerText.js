import { useAppStore } from '../../../services/store/StoreContext';
import { selectTriggerLabels } from '../../../services/store/triggerSlice';

export function useTriggerText(triggerIds) {
  const labelsById = useAppStore(selectTriggerLabels);
  return triggerIds.map(id => labelsById[id]).join(', ');
}
