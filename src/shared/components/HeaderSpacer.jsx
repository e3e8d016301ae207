import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The part of a scene's sky that lies under the status bar and the header. */
export function HeaderSpacer() {
  return <View style={{ height: useSafeAreaInsets().top + HEADER_HEIGHT }} />;
}
