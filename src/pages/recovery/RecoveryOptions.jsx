import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { colors } from '../../shared/theme';
import { useRestoreFlow } from '../common/useRestoreFlow';
import { ResetSheet } from './ResetSheet';
import { useRawExport } from './useRawExport';

export function RecoveryOptions() {
  const [startExport, isExporting] = useRawExport();
  const { startRestore, isPicking, restoreSheet } = useRestoreFlow();
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileDown}
          title="Export your data"
          description="Keep an exact copy"
          onPress={startExport}
        >
          {isExporting && <ActivityIndicator color={colors.textSecondary} />}
        </ListRow>
        <ListRow
          icon={ArchiveRestore}
          iconColor="violet"
          title="Restore from a backup"
          description="Use a file you saved earlier"
          onPress={startRestore}
        >
          {isPicking && <ActivityIndicator color={colors.textSecondary} />}
        </ListRow>
        <ListRow
          icon={RotateCcw}
          iconColor="textSecondary"
          title="Start over"
          description="Only if nothing else works"
          onPress={() => setIsResetSheetOpen(true)}
        />
      </ListGroup>
      {restoreSheet}
      {isResetSheetOpen && <ResetSheet onCancel={() => setIsResetSheetOpen(false)} />}
    </>
  );
}
