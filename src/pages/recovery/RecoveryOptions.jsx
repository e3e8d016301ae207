import FileDown from 'lucide-react-native/icons/file-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { exportRawValues } from '../../services/backup/backupFiles';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { useServices } from '../../shared/hooks/useServices';
import { DeleteAllSheet } from '../common/userData/DeleteAllSheet';
import { FileActionRow } from '../common/userData/FileActionRow';
import { RestoreBackupRow } from '../common/userData/RestoreBackupRow';
import { useFileExport } from '../common/userData/useFileExport';

export function RecoveryOptions() {
  const services = useServices();
  const [startExport, isExporting] = useFileExport(
    () => exportRawValues(services),
    'Data exported.',
  );
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <FileActionRow
          icon={FileDown}
          title="Export your data"
          description="Keep an exact copy"
          isLoading={isExporting}
          onPress={startExport}
        />
        <RestoreBackupRow />
        <ListRow
          icon={RotateCcw}
          iconColor="textSecondary"
          title="Start over"
          description="Only if nothing else works"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListGroup>
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          title="Start over?"
          confirmLabel="Erase and start over"
          exportMessage="Landfall can’t restore this export, but you can enter your original quit date during setup."
          isExporting={isExporting}
          onExport={startExport}
          onCancel={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
