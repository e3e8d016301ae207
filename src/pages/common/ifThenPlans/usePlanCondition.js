import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { getPlanCondition } from '../../../shared/content/planSuggestions';

/** Returns the first half of `plan`: "If I feel stressed, then I will…". */
export function usePlanCondition(plan) {
  return `If ${getPlanCondition(plan.triggerId, useAppStore(selectTriggerLabels))}, then I will…`;
}
