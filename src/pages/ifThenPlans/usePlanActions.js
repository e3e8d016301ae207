import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../services/store/StoreContext';
import { useToast } from '../../shared/components/Toast';

/** Returns the editor's actions. Each leaves the page only if its write succeeds. */
export function usePlanActions({ plan, onBeforeLeave }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const addIfThenPlan = useAppStore(state => state.addIfThenPlan);
  const updateIfThenPlan = useAppStore(state => state.updateIfThenPlan);
  const deleteIfThenPlan = useAppStore(state => state.deleteIfThenPlan);
  const restoreIfThenPlan = useAppStore(state => state.restoreIfThenPlan);

  function leaveIfSaved({ ok }, toast) {
    if (ok && navigation.isFocused()) {
      onBeforeLeave();
      navigation.goBack();
      showToast(toast);
    }
  }

  return {
    async savePlan(fields) {
      const result = await (plan ? updateIfThenPlan(plan.id, fields) : addIfThenPlan(fields));
      leaveIfSaved(result, { message: 'Plan saved. You’ll see it in SOS.' });
    },

    async deletePlan() {
      leaveIfSaved(await deleteIfThenPlan(plan.id), {
        message: 'Plan deleted.',
        actionLabel: 'Undo',
        onAction: () => restoreIfThenPlan(plan),
      });
    },
  };
}
