import { useContext } from 'react';

import { selectProfile } from '../../services/store/profileSlice';
import { StoreContext } from '../../services/store/StoreContext';
import { useToast } from '../../shared/components/Toast';

/** Returns the edits to the user's reasons. Each resolves to the result of the write. */
export function useReasonActions() {
  const store = useContext(StoreContext);
  const showToast = useToast();

  // Read on each call, because undo can run after other edits or after the page has closed.
  function getReasons() {
    return selectProfile(store.getState()).reasons;
  }

  function saveReasons(reasons) {
    return store.getState().setReasons([...new Set(reasons)]);
  }

  function insertReason(reason, index) {
    const reasons = getReasons();
    return saveReasons([...reasons.slice(0, index), reason, ...reasons.slice(index)]);
  }

  return {
    addReason: reason => saveReasons([...getReasons(), reason]),

    replaceReason: (oldReason, newReason) =>
      saveReasons(getReasons().map(reason => (reason === oldReason ? newReason : reason))),

    async removeReason(reason) {
      const index = getReasons().indexOf(reason);
      const result = await saveReasons(getReasons().filter(other => other !== reason));
      if (result.ok) {
        showToast({
          message: 'Reason deleted.',
          onUndo: () => insertReason(reason, index),
        });
      }
      return result;
    },
  };
}
