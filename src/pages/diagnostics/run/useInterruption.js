import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '../../../shared/components/Toast';
import { useFocusLoss } from '../../../shared/hooks/useFocusLoss';

/**
 * Calls `onInterrupt` when the app loses focus or another page covers this one. When the
 * page itself closes, a toast reports the discarded run.
 */
export function useInterruption(onInterrupt) {
  const navigation = useNavigation();
  const showToast = useToast();

  useFocusLoss(onInterrupt);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        showToast({ message: 'Run discarded. Nothing was saved.', isError: true }),
      ),
    [navigation, showToast],
  );
}
