import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, getMaxFontScale, typography } from '../theme';

/** `variant` is a key of `typography`, and `color` is a key of `colors`. `fill` is as in Stack. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill = false,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && styles.fill,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
