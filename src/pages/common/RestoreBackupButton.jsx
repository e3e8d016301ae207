import { Button } from '../../shared/components/Button';
import { useRestoreFlow } from './useRestoreFlow';

/** A text button with the whole restore flow, for a page's footer. */
export function RestoreBackupButton() {
  const { startRestore, isPicking, restoreSheet } = useRestoreFlow();

  return (
    <>
      <Button
        label="Restore from a backup"
        variant="text"
        isLoading={isPicking}
        onPress={startRestore}
      />
      {restoreSheet}
    </>
  );
}
