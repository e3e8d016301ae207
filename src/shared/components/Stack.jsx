import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Lays children out vertically. `gap` is a key of `spacing`; `fill` takes the remaining space. */
export function Stack({ gap = 'md', align, justify, fill = false, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

/** A horizontal Stack. */
export function Row({ align = 'center', wrap = false, style, ...stackProps }) {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
