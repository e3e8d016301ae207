import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `onFocusLoss` when the app leaves the foreground or another page covers this one. */
export function useFocusLoss(onFocusLoss) {
  const { appState } = useServices();
  const navigation = useNavigation();
  const handleFocusLoss = useEffectEvent(onFocusLoss);

  useEffect(() => {
    const subscription = appState.addEventListener('change', state => {
      if (state !== 'active') {
        handleFocusLoss();
      }
    });
    return () => subscription.remove();
  }, [appState]);

  useEffect(() => navigation.addListener('blur', () => handleFocusLoss()), [navigation]);
}
