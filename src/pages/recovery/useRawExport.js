import { exportRawValues } from '../../services/backup/backupFiles';
import { useToast } from '../../shared/components/Toast';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useServices } from '../../shared/hooks/useServices';

const MESSAGES_BY_STATUS = {
  saved: 'Data exported.',
  failed: 'Couldn’t export. Check your phone’s free space, or restart it and try again.',
};

/** Returns `[startExport, isExporting]`. A toast reports the outcome. */
export function useRawExport() {
  const services = useServices();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const { status } = await exportRawValues(services);
    if (status !== 'cancelled') {
      showToast({ message: MESSAGES_BY_STATUS[status] });
    }
  });
}
