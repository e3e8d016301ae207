import { useState } from 'react';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

/** A Sheet for a `useSchemaForm` form: it has the submit button and asks before discarding input. */
export function FormSheet({ form, title, submitLabel = 'Save', onSubmit, onClose, children }) {
  const { isDirty, isSubmitting } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(onSubmit)}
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
