import { useAppStore } from '../../services/store/StoreContext';
import { useToast } from '../../shared/components/Toast';

/** Returns `deleteItem(id)`, which on success calls `onDeleted` and offers Undo in a toast. */
export function useItemDeletion({ label, onDeleted }) {
  const deleteLogEntry = useAppStore(state => state.deleteLogEntry);
  const restoreLogEntry = useAppStore(state => state.restoreLogEntry);
  const showToast = useToast();

  return async function deleteItem(id) {
    const { ok, deletedRecords } = await deleteLogEntry(id);
    if (ok) {
      onDeleted();
      showToast({ message: `${label} deleted.`, onUndo: () => restoreLogEntry(deletedRecords) });
    }
  };
}
