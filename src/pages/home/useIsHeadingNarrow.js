import { useWindowDimensions } from 'react-native';

const MIN_WIDE_VIEWPORT_WIDTH = 375;

/** Returns true if a duration with two units does not fit beside the day count. */
export function useIsHeadingNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_VIEWPORT_WIDTH;
}
