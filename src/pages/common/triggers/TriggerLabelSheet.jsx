import * as v from 'valibot';

import { FormSheet } from '../../../shared/components/FormSheet';
import { TextField } from '../../../shared/components/TextField';
import { findTriggerByLabel } from '../../../shared/domain/log/triggers';
import { MAX_TRIGGER_LABEL_LENGTH } from '../../../shared/domain/records/logRecords';
import { createTextInputSchema } from '../../../shared/format/inputSchemas';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';

function describeDuplicate({ label, isArchived }) {
  return isArchived
    ? `You deleted “${label}” earlier. Add it again, or choose another name.`
    : `“${label}” is already one of your triggers.`;
}

function createLabelFormSchema(reservedTriggers) {
  return v.object({
    label: v.pipe(
      createTextInputSchema({
        maxLength: MAX_TRIGGER_LABEL_LENGTH,
        emptyMessage: 'Name the trigger.',
        isSingleLine: true,
      }),
      v.check(
        label => findTriggerByLabel(reservedTriggers, label) === undefined,
        ({ input }) => describeDuplicate(findTriggerByLabel(reservedTriggers, input)),
      ),
    ),
  });
}

/**
 * Asks for a custom trigger's label and passes `{ label }` to `onSubmit`. It rejects the labels of
 * `reservedTriggers`.
 */
export function TriggerLabelSheet({
  initialLabel = '',
  reservedTriggers = [],
  onSubmit,
  ...sheetProps
}) {
  const form = useSchemaForm({
    schema: createLabelFormSchema(reservedTriggers),
    defaultValues: { label: initialLabel },
  });
  // The Save button and the keyboard's return key share this lock.
  const [submitLabel] = useAsyncAction(onSubmit);

  return (
    <FormSheet form={form} onSubmit={submitLabel} {...sheetProps}>
      <TextField
        control={form.control}
        name="label"
        label="Trigger name"
        placeholder="Phone calls"
        characterLimit={MAX_TRIGGER_LABEL_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(submitLabel)}
      />
    </FormSheet>
  );
}
