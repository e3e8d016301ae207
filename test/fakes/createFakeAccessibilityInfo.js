/** React Native's AccessibilityInfo. `minimumTimeoutMs` is Android's "Time to take action". */
export function createFakeAccessibilityInfo({
  isScreenReaderEnabled = false,
  minimumTimeoutMs = 0,
} = {}) {
  return {
    isScreenReaderEnabled: async () => isScreenReaderEnabled,
    getRecommendedTimeoutMillis: async timeoutMs => Math.max(timeoutMs, minimumTimeoutMs),
  };
}
