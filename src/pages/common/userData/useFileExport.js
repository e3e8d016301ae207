import { useToast } from '../../../shared/components/Toast';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';

const FAILURE_MESSAGE =
  'Couldn’t export. Check your phone’s free space, or restart it and try again.';

/** Returns `[startExport, isExporting]`. A toast reports the `status` from `exportFile()`. */
export function useFileExport(exportFile, successMessage) {
  const showToast = useToast();

  return useAsyncAction(async () => {
    const { status } = await exportFile();
    if (status !== 'cancelled') {
      showToast({
        message: status === 'saved' ? successMessage : FAILURE_MESSAGE,
        isError: status !== 'saved',
      });
    }
  });
}
