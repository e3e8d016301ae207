import { Button } from '../../../shared/components/Button';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreBackupButton() {
  const { startRestore, isPicking, restoreSheet } = useRestoreFlow();

  return (
    <>
      <Button
        label="Restore backup"
        variant="secondary"
        isCompact
        isLoading={isPicking}
        onPress={startRestore}
      />
      {restoreSheet}
    </>
  );
}
