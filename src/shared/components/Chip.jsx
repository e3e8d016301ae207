import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is 'checkbox', 'radio', or 'button' for a chip without a selected state. */
export function Chip({
  label,
  icon: Icon,
  role = 'checkbox',
  isSelected,
  onPress,
  ...touchableProps
}) {
  const color = isSelected ? 'primary' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {Icon && <Icon size={sizes.smallIcon} color={colors[color]} />}
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      {isSelected && role === 'checkbox' && (
        <View style={styles.checkmark}>
          <Check size={11} color={colors.textOnPrimary} strokeWidth={3.5} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.12) },
  label: { flexShrink: 1 },
  // Outside the layout, so that selecting a chip does not reflow its row.
  checkmark: {
    position: 'absolute',
    top: -3,
    right: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
