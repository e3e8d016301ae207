import { useEffect, useState } from 'react';

import { useAppStore } from '../../../services/store/StoreContext';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

/**
 * `status` is the store's `notificationPermission`. `requestResult` is null before the first
 * `requestPermission` call, and then its status, or 'failed' if it rejected.
 */
export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const status = useAppStore(state => state.notificationPermission);
  const refreshPermission = useAppStore(state => state.refreshNotificationPermission);
  const [requestResult, setRequestResult] = useState(null);

  useEffect(() => {
    refreshPermission();
  }, [refreshPermission]);

  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    const result = await pushGateway.requestPermission().catch(() => 'failed');
    await refreshPermission();
    setRequestResult(result);
  });

  return { status, requestResult, isRequesting, requestPermission };
}
