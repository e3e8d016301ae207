import { StyleSheet } from 'react-native';

import { colors, sizes } from '../theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  secondary: { backgroundColor: colors.overlay, color: colors.text },
  primary: { backgroundColor: colors.primary, color: colors.textOnPrimary },
  plain: { backgroundColor: colors.transparent, color: colors.textSecondary },
};

/** A round button. `label` is its accessibility label and is required. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'secondary',
  size = sizes.touchTarget,
  onPress,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANTS[variant];
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, shape, { backgroundColor }]}
      {...touchableProps}
    >
      <Icon size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
