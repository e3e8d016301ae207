import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ onDiscard, onCancel }) {
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      confirmVariant="destructive"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
