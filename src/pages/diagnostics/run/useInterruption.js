import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '../../../shared/components/Toast';
import { useServices } from '../../../shared/hooks/useServices';

/**
 * Calls `onInterrupt` when the app leaves the foreground or another page covers this one. When the
 * page itself closes, a toast reports the discarded run.
 */
export function useInterruption(onInterrupt) {
  const { appState } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    const subscription = appState.addEventListener('change', state => {
      if (state !== 'active') {
        onInterrupt();
      }
    });
    return () => subscription.remove();
  }, [appState, onInterrupt]);

  useEffect(() => navigation.addListener('blur', onInterrupt), [navigation, onInterrupt]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        showToast({ message: 'Run discarded. Nothing was saved.' }),
      ),
    [navigation, showToast],
  );
}
