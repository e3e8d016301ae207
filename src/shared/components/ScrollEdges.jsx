import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, sizes } from '../theme';
import { GradientFill } from './GradientFill';

/** The line along the top of its parent, under which scrolled content disappears. */
export function ScrollDivider() {
  return <View style={[styles.edge, styles.divider]} />;
}

/** Fades scrolling content into `color`, a key of `colors`, along the bottom of its parent. */
export function ScrollFade({ color }) {
  return (
    <View style={[styles.edge, styles.fade]}>
      <GradientFill colors={[applyOpacity(colors[color], 0), colors[color]]} isVertical />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  divider: { top: 0, height: 1, backgroundColor: colors.overlay },
  fade: { bottom: 0, height: sizes.scrollFade },
});
