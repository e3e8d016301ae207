import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardSheet } from '../components/DiscardSheet';

/**
 * Asks before the screen is removed (back button, gesture or header) while `hasUnsavedChanges`.
 * Render `discardSheet` in the page, and call `leavePage()` after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const route = useRoute();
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

  /** Applies the stack `action` to this page without asking, also while another page covers it. */
  function leavePage(action = StackActions.pop()) {
    const { key: target, routes } = navigation.getState();
    // The user may have left during the save.
    if (routes.some(({ key }) => key === route.key)) {
      isGuardDisabled.current = true;
      // The stack router honors `source` only together with `target`.
      navigation.dispatch({ ...action, source: route.key, target });
    }
  }

  return {
    leavePage,
    discardSheet: blockedAction && (
      <DiscardSheet onDiscard={discardChanges} onCancel={() => setBlockedAction(null)} />
    ),
  };
}
