import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DatePickerSheet } from '../../shared/components/PickerSheets';
import { colors } from '../../shared/theme';
import { toLocalDate, toLocalTime, toTimestamp } from '../../shared/utils/calendar';

// The system picker takes a Date, so a time is placed on a date without a daylight-saving change.
const TIME_REFERENCE_DATE = '2024-01-15';

const MODES = {
  date: {
    iosDisplay: 'inline',
    toDate: date => new Date(toTimestamp(date, '12:00')),
    toValue: date => toLocalDate(date.getTime()),
  },
  time: {
    iosDisplay: 'spinner',
    toDate: time => new Date(toTimestamp(TIME_REFERENCE_DATE, time)),
    toValue: date => toLocalTime(date.getTime()),
  },
};

function SystemPicker({ mode, value, minimumDate, maximumDate, onChange, ...pickerProps }) {
  const { toDate, toValue } = MODES[mode];
  return (
    <DateTimePicker
      mode={mode}
      value={toDate(value)}
      minimumDate={minimumDate && new Date(toTimestamp(minimumDate, '00:00'))}
      maximumDate={maximumDate && new Date(toTimestamp(maximumDate, '23:59'))}
      onValueChange={(event, date) => onChange(toValue(date))}
      {...pickerProps}
    />
  );
}

function AndroidDatePicker({ title, onConfirm, onCancel, ...pickerProps }) {
  // Each render with new props reopens the dialog and resets its selection, so it renders once.
  const [picker] = useState(
    <SystemPicker onChange={onConfirm} onDismiss={onCancel} {...pickerProps} />,
  );
  return picker;
}

function InlinePicker(props) {
  return (
    <SystemPicker
      display={MODES[props.mode].iosDisplay}
      themeVariant="dark"
      accentColor={colors.primary}
      style={styles.picker}
      {...props}
    />
  );
}

function IosDatePicker(props) {
  return <DatePickerSheet picker={InlinePicker} {...props} />;
}

/**
 * The system's date or time picker, open while mounted. `mode` is 'date' or 'time', and `value` is
 * 'YYYY-MM-DD' or 'HH:mm' accordingly.
 */
export const DatePicker = Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
