import { useState } from 'react';

import { useFormButtons } from '../hooks/useFormButtons';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

/**
 * A Sheet for a `useSchemaForm` form: it has the submit button and asks before discarding input.
 * With `onDelete`, its header has a delete button whose accessibility label is `deleteLabel`.
 */
export function FormSheet({
  form,
  title,
  submitLabel = 'Save',
  deleteLabel,
  onSubmit,
  onDelete,
  onClose,
  children,
}) {
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { submitButton, deleteButton } = useFormButtons({
    submitLabel,
    deleteLabel,
    onSubmit: form.handleSubmit(onSubmit),
    onDelete,
  });

  return (
    <Sheet
      title={title}
      action={deleteButton}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={submitButton}
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
