import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash';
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
          icon={Trash}
          iconColor="textSecondary"
          title="Delete all data"
          description="Only if nothing else works"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListGroup>
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          exportMessage="You can keep a copy, though Landfall can’t restore it. Setup lets you enter your original quit date."
          isExporting={isExporting}
          onExport={startExport}
          onCancel={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
