import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, colors, gradients, sizes, spacing } from '../theme';
import { GradientFill } from './GradientFill';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: 'textOnPrimary' },
  secondary: { backgroundColor: colors.track, color: 'text' },
  destructive: { backgroundColor: applyOpacity(colors.rose, 0.16), color: 'rose' },
  sos: { gradient: gradients.sos, color: 'textOnSos' },
  text: { color: 'textSecondary' },
};

/** A `text` button is always compact. `isLoading` shows a spinner and ignores presses. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = variant === 'text',
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { backgroundColor, gradient, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {gradient && <GradientFill colors={gradient} />}
      <Row gap="sm" justify="center">
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {!isLoading && Icon && <Icon size={isCompact ? 18 : 20} color={colors[color]} />}
        <Text
          variant={isCompact ? 'bodyStrong' : 'headline'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
