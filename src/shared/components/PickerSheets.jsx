import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';

import { Button } from './Button';
import { FieldButton } from './Field';
import { Sheet } from './Sheet';

// A `picker` is a component with `value` and `onChange` that has no dialog of its own, as on iOS.

/** Keeps the selection of `picker` as a draft until the user confirms it. */
function PickerSheet({
  picker: Picker,
  title,
  confirmLabel,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}) {
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(draftValue)} />}
    >
      <Picker value={draftValue} onChange={setDraftValue} {...pickerProps} />
    </Sheet>
  );
}

/** Takes `picker` and the props of `nativeComponents.DatePicker`. */
export function DatePickerSheet(props) {
  return <PickerSheet confirmLabel={props.mode === 'date' ? 'Set date' : 'Set time'} {...props} />;
}

/** Takes `picker` and the props of `nativeComponents.OptionPicker`. */
export function OptionPickerButton({ picker, label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(selectedValue) {
    setIsOpen(false);
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={options.find(option => option.value === value).label}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          picker={picker}
          title={label}
          confirmLabel="Done"
          label={label}
          options={options}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
