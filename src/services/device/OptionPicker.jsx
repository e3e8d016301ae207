import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../shared/components/Button';
import { FieldBox, FieldButton } from '../../shared/components/Field';
import { Sheet } from '../../shared/components/Sheet';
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

function IosOptionPicker({ label, options, value, onChange }) {
  // null while the sheet is closed.
  const [draftValue, setDraftValue] = useState(null);

  function confirmDraft() {
    setDraftValue(null);
    onChange(draftValue);
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={options.find(option => option.value === value).label}
        icon={ChevronsUpDown}
        onPress={() => setDraftValue(value)}
      />
      {draftValue !== null && (
        <Sheet
          title={label}
          onClose={() => setDraftValue(null)}
          footer={<Button label="Done" onPress={confirmDraft} />}
        >
          <SystemPicker
            label={label}
            options={options}
            value={draftValue}
            onChange={setDraftValue}
            itemStyle={styles.iosItem}
          />
        </Sheet>
      )}
    </>
  );
}

/** A field that opens the system's list of `options` (`{ value, label }`). */
export const OptionPicker = Platform.select({ android: AndroidOptionPicker, ios: IosOptionPicker });

const styles = StyleSheet.create({
  androidBox: { paddingHorizontal: spacing.none },
  androidPicker: { flex: 1, color: colors.text },
  iosItem: { color: colors.text },
});
