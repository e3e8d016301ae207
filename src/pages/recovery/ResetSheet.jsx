import FileDown from 'lucide-react-native/icons/file-down';

import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { ConfirmSheet } from '../../shared/components/ConfirmSheet';
import { Notice } from '../../shared/components/Notice';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useRawExport } from './useRawExport';

/** A successful reset opens onboarding, which unmounts this sheet. */
export function ResetSheet({ onCancel }) {
  const [resetRecords, isResetting] = useAsyncAction(useAppStore(state => state.resetRecords));
  const [startExport, isExporting] = useRawExport();

  return (
    <ConfirmSheet
      title="Start over?"
      message="This erases your quit date, log and progress from this phone. It can’t be undone."
      confirmLabel="Erase and start over"
      confirmVariant="destructive"
      isLoading={isResetting}
      onConfirm={resetRecords}
      onCancel={onCancel}
    >
      <Notice message="An export keeps a copy for your own records. Landfall can’t restore it, but you can enter your original quit date during setup.">
        <Button
          label="Export first"
          icon={FileDown}
          variant="secondary"
          isCompact
          isLoading={isExporting}
          onPress={startExport}
        />
      </Notice>
    </ConfirmSheet>
  );
}
