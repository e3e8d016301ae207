import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an action. `children` are optional details below `message`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'primary',
  cancelLabel = 'Cancel',
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
