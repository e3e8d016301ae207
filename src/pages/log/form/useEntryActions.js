import { StackActions } from '@react-navigation/native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { useToast } from '../../../shared/components/Toast';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { ENTRY_KINDS } from '../entryKinds';
import { useItemDeletion } from '../useItemDeletion';

/** Returns the form's actions. Each leaves the page only if its write succeeds. */
export function useEntryActions({ kind, entry, leavePage }) {
  const showToast = useToast();
  const playHaptic = useHaptics();
  const addLogEntry = useAppStore(state => state.addLogEntry);
  const updateLogEntry = useAppStore(state => state.updateLogEntry);
  const { label } = ENTRY_KINDS[kind];
  const deleteItem = useItemDeletion({ label, onDeleted: leavePage });

  async function addEntry(fields) {
    const { ok, id } = await addLogEntry({ kind, ...fields });
    if (!ok) {
      return;
    }
    if (kind === 'slip') {
      leavePage(StackActions.replace('SlipReview', { entryId: id }));
    } else {
      playHaptic('success');
      leavePage();
      showToast({ message: `${label} logged.` });
    }
  }

  async function updateEntry(fields) {
    const { ok } = await updateLogEntry(entry.id, fields);
    if (ok) {
      leavePage();
      showToast({ message: 'Changes saved.' });
    }
  }

  return { saveEntry: entry ? updateEntry : addEntry, deleteEntry: () => deleteItem(entry.id) };
}
