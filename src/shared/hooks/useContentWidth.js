import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** Returns the width between the screen margins. */
export function useContentWidth() {
  return useWindowDimensions().width - 2 * sizes.screenMargin;
}
