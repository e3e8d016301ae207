import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardSheet } from '../components/DiscardSheet';

/**
 * Asks before the screen is removed (back button, gesture or header) while `hasUnsavedChanges`.
 * Render `discardSheet` in the page, and call `disableGuard()` before leaving after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isGuardDisabled = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isGuardDisabled.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    disableGuard() {
      isGuardDisabled.current = true;
    },
    discardSheet: blockedAction && (
      <DiscardSheet onDiscard={discardChanges} onCancel={() => setBlockedAction(null)} />
    ),
  };
}
