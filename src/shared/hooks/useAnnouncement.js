import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queues `message` for screen readers whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
