import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { Card } from '../../shared/components/Card';
import { FieldError } from '../../shared/components/Field';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getSignalLength, MAX_SIGNAL_LENGTH } from '../../shared/domain/beacon/signalRules.mjs';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { colors, getMaxFontScale, spacing, typography } from '../../shared/theme';
import { SignalByline } from './SignalByline';
import { TowerBanner } from './TowerIllustration';

const MIN_LINE_COUNT = 3;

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
  const isViewportShort = useIsViewportShort();

  return (
    <Card gap="none" style={[styles.card, fieldState.invalid && styles.invalidCard]}>
      {!isViewportShort && <TowerBanner />}
      <Stack style={[styles.content, !isViewportShort && styles.contentBelowBanner]}>
        <SignalByline day={day} nicotineType={nicotineType} detail="now">
          <RemainingCount text={field.value} />
        </SignalByline>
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
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.none },
  invalidCard: { borderColor: colors.amber },
  content: { padding: spacing.lg },
  contentBelowBanner: { paddingTop: spacing.xs },
  count: { alignSelf: 'flex-start' },
  input: {
    ...typography.bodyLarge,
    minHeight: MIN_LINE_COUNT * typography.bodyLarge.lineHeight,
    padding: spacing.none,
    color: colors.text,
    textAlignVertical: 'top',
  },
});
