import FileDown from 'lucide-react-native/icons/file-down';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useToast } from '../../../shared/components/Toast';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

/** A successful deletion opens onboarding, which unmounts this sheet. */
export function DeleteAllSheet({ exportMessage, isExporting, onExport, ...sheetProps }) {
  const { billing } = useServices();
  const deleteAllData = useAppStore(state => state.deleteAllData);
  const showToast = useToast();

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    const { ok } = await deleteAllData();
    if (ok) {
      showToast({ message: 'Data deleted from this phone.' });
    }
  });

  return (
    <ConfirmSheet
      title="Delete all data?"
      message="This erases your quit date, log, progress and reminders, and the Beacon signals sent from this phone. It can’t be undone."
      confirmLabel="Delete everything"
      confirmVariant="destructive"
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      {...sheetProps}
    >
      <Notice message={exportMessage}>
        <Button
          label="Export first"
          icon={FileDown}
          variant="secondary"
          isCompact
          isLoading={isExporting}
          onPress={onExport}
        />
      </Notice>
      <Text variant="caption" color="textSecondary">
        This doesn’t cancel a Premium subscription. Manage it in your {billing.storeName} account.
      </Text>
    </ConfirmSheet>
  );
}
