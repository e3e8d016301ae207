import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';

/**
 * Saves each change to the triggers of `entry` at once. `triggerIds` shows the change while it is
 * being written, and keeps showing it if the write fails.
 */
export function useSlipTriggers(entry) {
  const updateLogEntry = useAppStore(state => state.updateLogEntry);
  const [unsavedIds, setUnsavedIds] = useState(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveTriggerIds(triggerIds) {
    setUnsavedIds(triggerIds);
    const result = await updateLogEntry(entry.id, { triggerIds });
    setHasSaveFailed(!result.ok);
    if (result.ok) {
      // A later change may be waiting for its own write.
      setUnsavedIds(currentIds => (currentIds === triggerIds ? null : currentIds));
    }
    return result;
  }

  return { triggerIds: unsavedIds ?? entry.triggerIds, hasSaveFailed, saveTriggerIds };
}
