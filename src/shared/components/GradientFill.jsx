import { StyleSheet } from 'react-native';

import { useNativeComponents } from '../hooks/useNativeComponents';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function GradientFill({ colors, isVertical = false }) {
  const { LinearGradient } = useNativeComponents();
  const end = isVertical ? BOTTOM_LEFT : BOTTOM_RIGHT;
  return (
    <LinearGradient colors={colors} start={TOP_LEFT} end={end} style={StyleSheet.absoluteFill} />
  );
}
