import { Text as NativeText } from 'react-native';

import { colors, getMaxFontScale, typography } from '../theme';

/** `variant` is a key of `typography`, and `color` is a key of `colors`. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
