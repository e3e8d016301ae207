import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { IconButton } from './IconButton';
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
  const [handleSave, isSaving] = useAsyncAction(form.handleSubmit(onSubmit));
  const [handleDelete, isDeleting] = useAsyncAction(onDelete);

  return (
    <Sheet
      title={title}
      action={
        onDelete && (
          <IconButton icon={Trash} label={deleteLabel} disabled={isSaving} onPress={handleDelete} />
        )
      }
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSaving}
          disabled={isDeleting}
          onPress={handleSave}
        />
      }
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
