import { saveClockOffset } from './clockOffset';
import { scaleFonts } from './scaleFonts';

/** Returns the commands behind the desktop controls, the screenshots and the browser tests. */
export function createPreviewControls(services) {
  function runInBackground(applyChange) {
    services.appState.setState('background');
    applyChange();
    services.appState.setState('active');
  }

  return {
    services,
    scaleFonts,
    advanceClock(durationMs) {
      runInBackground(() => services.clock.advanceTime(durationMs));
      saveClockOffset(services.clock);
    },
    setNotificationPermission(status) {
      runInBackground(() => services.pushGateway.setPermissionStatus(status));
    },
  };
}
