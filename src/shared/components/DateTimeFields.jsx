import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useToday } from '../hooks/clockHooks';
import { useFormatters } from '../hooks/useFormatters';
import { useNativeComponents } from '../hooks/useNativeComponents';
import { Field, FieldButton } from './Field';

function PickerField({ label, hint, error, style, icon, valueText, onChange, ...pickerProps }) {
  const { DatePicker } = useNativeComponents();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldButton
        label={label}
        valueText={valueText}
        icon={icon}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

/** `value`, `minimumDate` and `maximumDate` are 'YYYY-MM-DD'. */
export function DateField(props) {
  const { formatRelativeDate } = useFormatters();
  const valueText = formatRelativeDate(props.value, useToday());
  return <PickerField mode="date" icon={Calendar} valueText={valueText} {...props} />;
}

/** `value` is 'HH:mm'. */
export function TimeField(props) {
  const { formatTime } = useFormatters();
  return <PickerField mode="time" icon={Clock} valueText={formatTime(props.value)} {...props} />;
}
