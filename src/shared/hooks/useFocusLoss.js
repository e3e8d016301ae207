import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useServices } from './useServices';

/** Calls `onFocusLoss` when the app loses focus or another page covers this one. */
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

  // On Android, the notification shade emits 'blur' and leaves the state 'active'. iOS has no 'blur'.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = appState.addEventListener('blur', () => handleFocusLoss());
    return () => subscription.remove();
  }, [appState]);

  useEffect(() => navigation.addListener('blur', () => handleFocusLoss()), [navigation]);
}
