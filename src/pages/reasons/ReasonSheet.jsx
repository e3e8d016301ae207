import * as v from 'valibot';

import { FormSheet } from '../../shared/components/FormSheet';
import { TextField } from '../../shared/components/TextField';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { useReasonActions } from './useReasonActions';

const MAX_REASON_LENGTH = 120;

function createReasonFormSchema(otherReasons) {
  return v.object({
    text: v.pipe(
      createTextInputSchema({
        maxLength: MAX_REASON_LENGTH,
        emptyMessage: 'Write a few words.',
        isSingleLine: true,
      }),
      v.check(
        text => otherReasons.every(reason => reason.toLowerCase() !== text.toLowerCase()),
        'That’s already one of your reasons.',
      ),
    ),
  });
}

/** Edits or deletes `reason`, one of `reasons`. Without `reason` it adds one. */
export function ReasonSheet({ reason, reasons, onClose }) {
  const isNew = reason === undefined;
  const { addReason, replaceReason, removeReason } = useReasonActions();
  const form = useSchemaForm({
    schema: createReasonFormSchema(reasons.filter(other => other !== reason)),
    defaultValues: { text: reason ?? '' },
  });

  async function closeOnSuccess(pendingWrite) {
    const result = await pendingWrite;
    if (result.ok) {
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Add a reason' : 'Edit reason'}
      onSubmit={({ text }) => closeOnSuccess(isNew ? addReason(text) : replaceReason(reason, text))}
      deleteLabel="Delete reason"
      onDelete={isNew ? undefined : () => closeOnSuccess(removeReason(reason))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="Why you’re quitting"
        placeholder="Someone or something that matters to you"
        characterLimit={MAX_REASON_LENGTH}
        multiline
        autoFocus={isNew}
      />
    </FormSheet>
  );
}
