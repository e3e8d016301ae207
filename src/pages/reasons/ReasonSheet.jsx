import * as v from 'valibot';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { FormSheet } from '../../shared/components/FormSheet';
import { TextField } from '../../shared/components/TextField';
import { useToast } from '../../shared/components/Toast';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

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
  const addReason = useAppStore(state => state.addReason);
  const replaceReason = useAppStore(state => state.replaceReason);
  const deleteReason = useAppStore(state => state.deleteReason);
  const showToast = useToast();
  const form = useSchemaForm({
    schema: createReasonFormSchema(reasons.filter(other => other !== reason)),
    defaultValues: { text: reason ?? '' },
  });

  async function saveReason({ text }) {
    const { ok } = await (isNew ? addReason(text) : replaceReason(reason, text));
    if (ok) {
      onClose();
    }
  }

  async function deleteReasonWithUndo() {
    const index = reasons.indexOf(reason);
    const { ok } = await deleteReason(reason);
    if (ok) {
      showToast({ message: 'Reason deleted.', onUndo: () => addReason(reason, index) });
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Add a reason' : 'Edit reason'}
      onSubmit={saveReason}
      deleteLabel="Delete reason"
      onDelete={isNew ? undefined : deleteReasonWithUndo}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="Why you’re quitting"
        placeholder="Who or what is it for?"
        characterLimit={MAX_REASON_LENGTH}
        multiline
        autoFocus={isNew}
      />
    </FormSheet>
  );
}
