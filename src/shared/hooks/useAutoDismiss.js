import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

const SCREEN_READER_TIMEOUT_MS = 30_000;

async function getDismissTimeoutMs(accessibilityInfo, durationMs) {
  // getRecommendedTimeoutMillis applies Android's "Time to take action" and has no effect on iOS.
  const isScreenReaderEnabled = await accessibilityInfo.isScreenReaderEnabled();
  return accessibilityInfo.getRecommendedTimeoutMillis(
    isScreenReaderEnabled ? SCREEN_READER_TIMEOUT_MS : durationMs,
  );
}

/**
 * Calls `onDismiss` `durationMs` after `content` last changed, or later if accessibility settings
 * require it. Does nothing while `content` is null.
 */
export function useAutoDismiss({ content, durationMs, onDismiss }) {
  const { accessibilityInfo } = useServices();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    let isCancelled = false;
    let timeoutId;
    getDismissTimeoutMs(accessibilityInfo, durationMs).then(timeoutMs => {
      if (!isCancelled) {
        timeoutId = setTimeout(() => handleTimeout(), timeoutMs);
      }
    });
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [accessibilityInfo, content, durationMs]);
}
