import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectIsUnregistrationPending } from '../../../services/store/slices/beaconSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { DeleteAllSheet } from '../../common/userData/DeleteAllSheet';
import { FileActionRow } from '../../common/userData/FileActionRow';
import { PendingDeletionNotice } from '../../common/userData/PendingDeletionNotice';
import { RestoreBackupRow } from '../../common/userData/RestoreBackupRow';
import { SentSignalsNote } from '../../common/userData/SentSignalsNote';
import { useFileExport } from '../../common/userData/useFileExport';

export function DataSection() {
  const exportBackup = useAppStore(state => state.exportBackup);
  const exportLog = useAppStore(state => state.exportLog);
  const beaconActivity = useAppStore(state => state.records.beaconActivity);
  const isUnregistrationPending = useAppStore(selectIsUnregistrationPending);
  const [startBackupExport, isExportingBackup] = useFileExport(exportBackup, 'Backup saved.');
  const [startLogExport, isExportingLog] = useFileExport(exportLog, 'Log exported.');
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <Section title="Your data">
      {isUnregistrationPending && <PendingDeletionNotice />}
      <ListGroup>
        <FileActionRow
          icon={FileDown}
          title="Export a backup"
          description="Your progress in one file"
          isLoading={isExportingBackup}
          onPress={startBackupExport}
        />
        <RestoreBackupRow />
        <FileActionRow
          icon={FileSpreadsheet}
          iconColor="blue"
          title="Export your log"
          description="CSV, for spreadsheets"
          isLoading={isExportingLog}
          onPress={startLogExport}
        />
        <ListRow
          icon={Trash}
          iconColor="rose"
          title="Delete all data"
          description="Everything from this phone"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        Landfall has no account, so a backup is the only way to move to a new phone. Exported files
        aren’t encrypted.
      </Text>
      <SentSignalsNote beaconActivity={beaconActivity} />
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          exportMessage="If you change your mind, only a backup file can bring your progress back."
          isExporting={isExportingBackup}
          onExport={startBackupExport}
          onCancel={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Section>
  );
}
