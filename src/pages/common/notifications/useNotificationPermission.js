import { useEffect, useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

/**
 * `status` is 'pending' until the first read, then 'undetermined', 'granted' or 'denied', or
 * 'failed' if the read or the last `requestPermission` call rejected.
 */
export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const permission = useAppStore(state => state.notificationPermission);
  const refreshPermission = useAppStore(state => state.refreshNotificationPermission);
  const [hasRequestFailed, setHasRequestFailed] = useState(false);

  useEffect(() => {
    refreshPermission();
  }, [refreshPermission]);

  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    const result = await pushGateway.requestPermission().catch(() => 'failed');
    await refreshPermission();
    setHasRequestFailed(result === 'failed');
  });

  const hasFailed = permission === 'unknown' || (permission === 'undetermined' && hasRequestFailed);
  const status = hasFailed ? 'failed' : permission;

  async function requestPermissionIfUndetermined() {
    if (status === 'undetermined') {
      await requestPermission();
    }
  }

  return { status, isRequesting, requestPermission, requestPermissionIfUndetermined };
}
