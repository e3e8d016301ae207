import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectCustomTriggers, selectTriggers } from '../../../services/store/slices/triggerSlice';
import { useToast } from '../../../shared/components/Toast';
import { TriggerLabelSheet } from '../../common/triggers/TriggerLabelSheet';

export function NewTriggerSheet({ onClose }) {
  const triggers = useAppStore(selectTriggers);
  const addCustomTrigger = useAppStore(state => state.addCustomTrigger);

  async function addTrigger({ label }) {
    const { ok } = await addCustomTrigger(label);
    if (ok) {
      onClose();
    }
  }

  return (
    <TriggerLabelSheet
      title="Add a trigger"
      reservedTriggers={triggers}
      onSubmit={addTrigger}
      onClose={onClose}
    />
  );
}

export function TriggerEditSheet({ trigger, onClose }) {
  const triggers = useAppStore(selectTriggers);
  const customTriggers = useAppStore(selectCustomTriggers);
  const renameCustomTrigger = useAppStore(state => state.renameCustomTrigger);
  const archiveCustomTrigger = useAppStore(state => state.archiveCustomTrigger);
  const restoreCustomTrigger = useAppStore(state => state.restoreCustomTrigger);
  const showToast = useToast();
  // Archived labels stay reserved, because the log still shows them.
  const reservedTriggers = [...triggers, ...customTriggers].filter(({ id }) => id !== trigger.id);

  async function renameTrigger({ label }) {
    const { ok } = await renameCustomTrigger(trigger.id, label);
    if (ok) {
      onClose();
    }
  }

  async function archiveTrigger() {
    const { ok } = await archiveCustomTrigger(trigger.id);
    if (ok) {
      onClose();
      showToast({ message: 'Trigger deleted.', onUndo: () => restoreCustomTrigger(trigger.id) });
    }
  }

  return (
    <TriggerLabelSheet
      title="Edit trigger"
      initialLabel={trigger.label}
      reservedTriggers={reservedTriggers}
      onSubmit={renameTrigger}
      onClose={onClose}
      deleteLabel="Delete trigger"
      onDelete={archiveTrigger}
    />
  );
}
