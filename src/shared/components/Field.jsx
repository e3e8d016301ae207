import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row gap="sm" align="flex-start">
      <View aria-hidden>
        <CircleAlert size={sizes.mediumIcon} color={colors.amber} />
      </View>
      <Text fill role="alert" variant="caption" color="amber">
        {message}
      </Text>
    </Row>
  );
}

/**
 * A control with its label and hint. `error` is above the control, where the keyboard cannot cover
 * it. `labelAccessory` ends the label row.
 */
export function Field({ label, labelAccessory, hint, error, children, ...viewProps }) {
  return (
    <Stack gap="sm" {...viewProps}>
      <Row>
        <Text fill variant="captionStrong" color="textSecondary">
          {label}
        </Text>
        {labelAccessory}
      </Row>
      <FieldError message={error} />
      {children}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** The outlined box of an input. */
export function FieldBox({ isFocused = false, hasError = false, style, children }) {
  return (
    <Row
      gap="sm"
      style={[styles.box, isFocused && styles.focused, hasError && styles.error, style]}
    >
      {children}
    </Row>
  );
}

/** A FieldBox that shows `valueText` and opens a picker. */
export function FieldButton({ label, valueText, icon: Icon, hasError, onPress }) {
  return (
    <Touchable aria-label={`${label}, ${valueText}`} onPress={onPress}>
      <FieldBox hasError={hasError}>
        <Text style={styles.value}>{valueText}</Text>
        <Icon size={sizes.mediumIcon} color={colors.textSecondary} />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A flexBasis of 0 would hide the text's width from a wrapping row of fields.
  value: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.primary },
  error: { borderColor: colors.amber },
});
