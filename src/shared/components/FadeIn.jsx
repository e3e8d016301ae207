import { Animated } from 'react-native';

import { useEntranceProgress } from '../hooks/useEntranceProgress';

const DURATION_MS = 260;

/** Fades its children in on mount while they rise by `offsetY` points. */
export function FadeIn({ offsetY = 12, style, ...viewProps }) {
  const progress = useEntranceProgress(DURATION_MS);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
