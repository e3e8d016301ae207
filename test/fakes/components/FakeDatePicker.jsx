import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FieldBox, FieldError } from '../../../src/shared/components/Field';
import { DatePickerSheet } from '../../../src/shared/components/PickerSheets';
import { Text } from '../../../src/shared/components/Text';
import { colors, sizes, typography } from '../../../src/shared/theme';
import { FakeCalendar } from './FakeCalendar';
import { FakeTimeWheels } from './FakeTimeWheels';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A calendar or time wheels, and a text input that reaches any value within the bounds at once. */
function FakeInlinePicker({ mode, value, minimumDate, maximumDate, onChange }) {
  const format = FORMATS[mode];
  const [typedText, setTypedText] = useState('');
  const hasError = typedText.length >= format.length && !isSelectable(typedText);

  function isSelectable(text) {
    return (
      moment(text, format, true).format(format) === text &&
      (!minimumDate || text >= minimumDate) &&
      (!maximumDate || text <= maximumDate)
    );
  }

  function handleChangeText(text) {
    setTypedText(text);
    if (isSelectable(text)) {
      onChange(text);
    }
  }

  function handleSelect(selectedValue) {
    setTypedText('');
    onChange(selectedValue);
  }

  return (
    <>
      {mode === 'date' ? (
        <FakeCalendar
          key={value}
          value={value}
          isSelectable={isSelectable}
          onChange={handleSelect}
        />
      ) : (
        <FakeTimeWheels value={value} onChange={handleSelect} />
      )}
      {hasError && <FieldError message={`That ${mode} isn’t available.`} />}
      <FieldBox hasError={hasError} style={styles.box}>
        <Text variant="caption" color="textSecondary">
          Or type it
        </Text>
        <TextInput
          aria-label={format}
          placeholder={format}
          placeholderTextColor={colors.textPlaceholder}
          maxLength={format.length}
          value={typedText}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </FieldBox>
    </>
  );
}

export function FakeDatePicker(props) {
  return <DatePickerSheet picker={FakeInlinePicker} {...props} />;
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget },
  input: {
    ...typography.body,
    flex: 1,
    alignSelf: 'stretch',
    color: colors.text,
    textAlign: 'right',
  },
});
