import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useToast } from '../../shared/components/Toast';

/** Returns `deleteItem(id)`, which on success calls `onDeleted` and offers Undo in a toast. */
export function useItemDeletion({ label, onDeleted }) {
  const deleteLogItem = useAppStore(state => state.deleteLogItem);
  const restoreLogItem = useAppStore(state => state.restoreLogItem);
  const showToast = useToast();

  return async function deleteItem(id) {
    const { ok, deletedRecords } = await deleteLogItem(id);
    if (ok) {
      onDeleted();
      showToast({ message: `${label} deleted.`, onUndo: () => restoreLogItem(deletedRecords) });
    }
  };
}
