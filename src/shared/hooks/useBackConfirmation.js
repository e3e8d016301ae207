import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useToast } from '../components/Toast';
import { useServices } from './useServices';

const CONFIRMATION_TIMEOUT_MS = 4000;

/**
 * Shows `message` on Android's back event and leaves the page only on a second event within
 * CONFIRMATION_TIMEOUT_MS. The route option `gestureEnabled` prevents a stray swipe on iOS only.
 */
export function useBackConfirmation(message) {
  const { clock } = useServices();
  const showToast = useToast();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      let promptTime = -Infinity;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const time = clock.getMonotonicTime();
        if (time - promptTime < CONFIRMATION_TIMEOUT_MS) {
          return false;
        }
        promptTime = time;
        showToast({ message, isError: true });
        return true;
      });
      return () => subscription.remove();
    }, [clock, message, showToast]),
  );
}
