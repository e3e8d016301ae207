import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { FileActionRow } from './FileActionRow';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreBackupRow() {
  const { startRestore, isPicking, restoreSheet } = useRestoreFlow();

  return (
    <>
      <FileActionRow
        icon={ArchiveRestore}
        iconColor="violet"
        title="Restore from a backup"
        description="Use a file you saved earlier"
        isLoading={isPicking}
        onPress={startRestore}
      />
      {restoreSheet}
    </>
  );
}
