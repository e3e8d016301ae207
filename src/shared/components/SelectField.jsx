import { useNativeComponents } from '../hooks/useNativeComponents';
import { Field } from './Field';

/** Chooses one of many `options` (`{ value, label }`) with the system picker. */
export function SelectField({ label, options, value, onChange }) {
  const { OptionPicker } = useNativeComponents();
  return (
    <Field label={label}>
      <OptionPicker label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
