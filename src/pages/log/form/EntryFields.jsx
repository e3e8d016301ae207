import { useController } from 'react-hook-form';

import { Field } from '../../../shared/components/Field';
import { RatingScale } from '../../../shared/components/RatingScale';
import { TextField } from '../../../shared/components/TextField';
import { MAX_NOTE_LENGTH } from '../../../shared/domain/records/logRecords';
import { TriggerPicker } from '../../common/triggers/TriggerPicker';

export function IntensityField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <RatingScale
      label="Intensity"
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function TriggersField({ control, name }) {
  const { field } = useController({ control, name });
  return (
    <Field label="What set it off (optional)">
      <TriggerPicker selectedIds={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function NoteField({
  control,
  name,
  label = 'Note (optional)',
  placeholder = 'What was going on?',
}) {
  return (
    <TextField
      control={control}
      name={name}
      label={label}
      placeholder={placeholder}
      characterLimit={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
