import { useEffect, useState } from 'react';

import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useServices } from '../../shared/hooks/useServices';

/** `status` is 'undetermined', 'granted', 'denied', or 'failed' after the request rejects. */
export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const [status, setStatus] = useState('undetermined');

  useEffect(() => {
    // Android reports 'denied' before the first request, so only 'granted' is conclusive here.
    // After a failed read, the user can still request the permission.
    pushGateway.getPermissionStatus().then(
      initialStatus => initialStatus === 'granted' && setStatus('granted'),
      () => setStatus('undetermined'),
    );
  }, [pushGateway]);

  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    try {
      setStatus(await pushGateway.requestPermission());
    } catch {
      setStatus('failed');
    }
  });

  return { status, isRequesting, requestPermission };
}
