import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, sizes } from '../theme';

/** A decorative icon on a tinted square. `color` is a key of `colors` with a hex value. */
export function IconTile({ icon: Icon, color = 'primary', size = sizes.touchTarget }) {
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View
      aria-hidden
      style={[styles.tile, shape, { backgroundColor: applyOpacity(colors[color], 0.14) }]}
    >
      <Icon size={size / 2} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
