import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the bottom safe area inset, or a minimum margin on a phone that has none. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
