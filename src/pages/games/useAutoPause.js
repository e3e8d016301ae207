import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../shared/hooks/useServices';

/**
 * While `isInProgress`, calls `onPause` when the app leaves the foreground, when another page
 * covers this one, and instead of going back.
 */
export function useAutoPause(isInProgress, onPause) {
  const { appState } = useServices();
  const navigation = useNavigation();
  const pauseGame = useEffectEvent(onPause);

  usePreventRemove(isInProgress, () => onPause());

  useEffect(() => {
    if (!isInProgress) {
      return undefined;
    }
    const removeBlurListener = navigation.addListener('blur', () => pauseGame());
    const subscription = appState.addEventListener('change', state => {
      if (state !== 'active') {
        pauseGame();
      }
    });
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [appState, isInProgress, navigation]);
}
