import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { FieldError } from '../../shared/components/Field';
import { Text } from '../../shared/components/Text';
import { getSignalLength, MAX_SIGNAL_LENGTH } from '../../shared/domain/beacon/signalRules.mjs';
import { colors, getMaxFontScale, spacing, typography } from '../../shared/theme';
import { SignalFrame } from './SignalFrame';

const MIN_LINE_COUNT = 4;

function RemainingCount({ text }) {
  const remainingCount = MAX_SIGNAL_LENGTH - getSignalLength(text);
  const isOverLimit = remainingCount < 0;
  const countText = isOverLimit ? `${-remainingCount} over` : `${remainingCount} left`;

  return (
    <Text
      aria-label={`Characters: ${countText}`}
      variant="caption"
      color={isOverLimit ? 'amber' : 'textSecondary'}
      style={styles.count}
    >
      {countText}
    </Text>
  );
}

/** A signal as the feed will show it, with the form's `text` field as its body. */
export function DraftCard({ control, day, nicotineType, ...inputProps }) {
  const { field, fieldState } = useController({ control, name: 'text' });

  return (
    <SignalFrame
      day={day}
      nicotineType={nicotineType}
      age="now"
      accessory={<RemainingCount text={field.value} />}
      style={fieldState.invalid && styles.invalidCard}
    >
      <FieldError message={fieldState.error?.message} />
      <TextInput
        ref={field.ref}
        aria-label="Your signal"
        value={field.value}
        onChangeText={field.onChange}
        multiline
        autoFocus
        // The page scrolls instead, which keeps the caret above the iOS keyboard.
        scrollEnabled={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textPlaceholder}
        maxFontSizeMultiplier={getMaxFontScale(typography.bodyLarge.fontSize)}
        style={styles.input}
        {...inputProps}
      />
    </SignalFrame>
  );
}

const styles = StyleSheet.create({
  invalidCard: { borderColor: colors.amber },
  count: { paddingRight: spacing.lg },
  input: {
    ...typography.bodyLarge,
    minHeight: MIN_LINE_COUNT * typography.bodyLarge.lineHeight,
    padding: spacing.none,
    color: colors.text,
    textAlignVertical: 'top',
  },
});
