import * as v from 'valibot';

import { FormSheet } from '../../shared/components/FormSheet';
import { TextField } from '../../shared/components/TextField';
import { MAX_TRIGGER_LABEL_LENGTH } from '../../shared/domain/records/logRecords';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

const TriggerFormSchema = v.object({
  label: v.pipe(
    createTextInputSchema({
      maxLength: MAX_TRIGGER_LABEL_LENGTH,
      emptyMessage: 'Name the trigger.',
    }),
    v.transform(label => label.replace(/\s+/g, ' ')),
  ),
});

/** Asks for a custom trigger's label and passes `{ label }` to `onSubmit`. */
export function TriggerLabelSheet({ initialLabel = '', onSubmit, ...sheetProps }) {
  const form = useSchemaForm({ schema: TriggerFormSchema, defaultValues: { label: initialLabel } });

  return (
    <FormSheet form={form} onSubmit={onSubmit} {...sheetProps}>
      <TextField
        control={form.control}
        name="label"
        label="Trigger name"
        placeholder="Phone calls"
        characterLimit={MAX_TRIGGER_LABEL_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(onSubmit)}
      />
    </FormSheet>
  );
}
