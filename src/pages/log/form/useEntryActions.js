import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../services/store/StoreContext';
import { useToast } from '../../../shared/components/Toast';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { ENTRY_KINDS } from '../entryKinds';

/** Returns the form's actions. Each leaves the page only if its write succeeds. */
export function useEntryActions({ kind, entry, onBeforeLeave }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const addLogEntry = useAppStore(state => state.addLogEntry);
  const updateLogEntry = useAppStore(state => state.updateLogEntry);
  const deleteLogEntry = useAppStore(state => state.deleteLogEntry);
  const restoreLogEntry = useAppStore(state => state.restoreLogEntry);
  const { label } = ENTRY_KINDS[kind];

  function leaveWithToast(toast) {
    onBeforeLeave();
    navigation.goBack();
    showToast(toast);
  }

  async function addEntry(fields) {
    const { ok, id } = await addLogEntry({ kind, ...fields });
    if (!ok) {
      return;
    }
    if (kind === 'slip') {
      onBeforeLeave();
      navigation.replace('SlipReview', { entryId: id });
    } else {
      playHaptic('success');
      leaveWithToast({ message: `${label} logged.` });
    }
  }

  async function updateEntry(fields) {
    const { ok } = await updateLogEntry(entry.id, fields);
    if (ok) {
      leaveWithToast({ message: 'Changes saved.' });
    }
  }

  async function deleteEntry() {
    const { ok } = await deleteLogEntry(entry.id);
    if (ok) {
      leaveWithToast({
        message: `${label} deleted.`,
        actionLabel: 'Undo',
        onAction: () => restoreLogEntry(entry),
      });
    }
  }

  return { saveEntry: entry ? updateEntry : addEntry, deleteEntry };
}
