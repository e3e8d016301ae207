import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet } from 'react-native';

import { FieldBox } from '../../shared/components/Field';
import { OptionPickerButton } from '../../shared/components/PickerSheets';
import { colors, spacing } from '../../shared/theme';

function SystemPicker({ label, options, value, onChange, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      {...pickerProps}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

function AndroidOptionPicker(props) {
  return (
    <FieldBox style={styles.androidBox}>
      <SystemPicker
        prompt={props.label}
        dropdownIconColor={colors.textSecondary}
        style={styles.androidPicker}
        {...props}
      />
    </FieldBox>
  );
}

function WheelPicker(props) {
  return <SystemPicker itemStyle={styles.iosItem} {...props} />;
}

function IosOptionPicker(props) {
  return <OptionPickerButton picker={WheelPicker} {...props} />;
}

/** A field that opens the system's list of `options` (`{ value, label }`). */
export const OptionPicker = Platform.select({ android: AndroidOptionPicker, ios: IosOptionPicker });

const styles = StyleSheet.create({
  androidBox: { paddingHorizontal: spacing.none },
  androidPicker: { flex: 1, color: colors.text },
  iosItem: { color: colors.text },
});
