import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { countCodePoints } from '../domain/beacon/signalRules.mjs';
import { colors, fonts, getMaxFontScale, spacing } from '../theme';
import { Field, FieldBox } from './Field';
import { useKeepInView } from './FormScrollView';
import { Text } from './Text';

function CharacterCounter({ text, limit }) {
  const count = countCodePoints(text.trim());
  return (
    <Text
      aria-label={`${count} of ${limit} characters`}
      variant="caption"
      color={count > limit ? 'amber' : 'textSecondary'}
    >
      {`${count}/${limit}`}
    </Text>
  );
}

/**
 * A text input bound to the field `name` of a `useSchemaForm` form. `characterLimit` shows a
 * counter and never truncates: the form's schema reports text that is too long. `accessory` is a
 * control at the end of the box, after `suffix`.
 */
export function TextField({
  control,
  name,
  label,
  hint,
  suffix,
  accessory,
  characterLimit,
  inputStyle = styles.textInput,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const viewProps = useKeepInView({ isFocused, hasError: fieldState.invalid });

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Field
      label={label}
      labelAccessory={
        characterLimit !== undefined && (
          <CharacterCounter text={field.value} limit={characterLimit} />
        )
      }
      hint={hint}
      error={fieldState.error?.message}
      {...viewProps}
    >
      <FieldBox isFocused={isFocused} hasError={fieldState.invalid}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textPlaceholder}
          // iOS keeps the caret above the keyboard only if the input itself does not scroll.
          scrollEnabled={!inputProps.multiline}
          maxFontSizeMultiplier={getMaxFontScale(inputStyle.fontSize)}
          style={[styles.input, inputStyle, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {accessory}
      </FieldBox>
    </Field>
  );
}

/** A TextField with the decimal keypad, for a field of `createNumberInputSchema`. */
export function NumberField(props) {
  return (
    <TextField inputMode="decimal" enterKeyHint="done" inputStyle={styles.numberInput} {...props} />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  textInput: { fontFamily: fonts.regular, fontSize: 16 },
  numberInput: { fontFamily: fonts.display, fontSize: 22 },
  multiline: { minHeight: 104, paddingTop: spacing.lg, textAlignVertical: 'top' },
});
