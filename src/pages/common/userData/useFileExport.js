import { useToast } from '../../../shared/components/Toast';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';

const FAILURE_MESSAGE =
  'Couldn’t export. Check your phone’s free space, or restart it and try again.';

/** Returns `[startExport, isExporting]`. A toast reports the result of `exportFile()`. */
export function useFileExport(exportFile, successMessage) {
  const showToast = useToast();

  return useAsyncAction(async () => {
    const { ok, reason } = await exportFile();
    if (reason !== 'cancelled') {
      showToast({ message: ok ? successMessage : FAILURE_MESSAGE, isError: !ok });
    }
  });
}
