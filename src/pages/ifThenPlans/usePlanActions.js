import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useToast } from '../../shared/components/Toast';

/** Returns the editor's actions. Each leaves the page only if its write succeeds. */
export function usePlanActions({ plan, leavePage }) {
  const showToast = useToast();
  const addIfThenPlan = useAppStore(state => state.addIfThenPlan);
  const updateIfThenPlan = useAppStore(state => state.updateIfThenPlan);
  const deleteIfThenPlan = useAppStore(state => state.deleteIfThenPlan);
  const restoreIfThenPlan = useAppStore(state => state.restoreIfThenPlan);

  return {
    async savePlan(fields) {
      const { ok } = await (plan ? updateIfThenPlan(plan.id, fields) : addIfThenPlan(fields));
      if (ok) {
        leavePage();
        showToast({ message: 'Plan saved. You’ll see it in SOS.' });
      }
    },

    async deletePlan() {
      const { ok } = await deleteIfThenPlan(plan.id);
      if (ok) {
        leavePage();
        showToast({ message: 'Plan deleted.', onUndo: () => restoreIfThenPlan(plan) });
      }
    },
  };
}
