import { usePreventRemove } from '@react-navigation/native';

import { useFocusLoss } from '../../shared/hooks/useFocusLoss';

/** While `isInProgress`, calls `onPause` when the page loses focus and instead of going back. */
export function useAutoPause(isInProgress, onPause) {
  usePreventRemove(isInProgress, () => onPause());
  useFocusLoss(() => {
    if (isInProgress) {
      onPause();
    }
  });
}
