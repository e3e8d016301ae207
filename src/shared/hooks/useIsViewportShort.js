import { useWindowDimensions } from 'react-native';

const MIN_TALL_VIEWPORT_HEIGHT = 740;

/** Returns true on a small phone, and on a larger one whose font scale leaves as little room. */
export function useIsViewportShort() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_VIEWPORT_HEIGHT;
}
