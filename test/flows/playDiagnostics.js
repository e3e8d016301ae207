import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from '../support/timers';
import { pressButton } from '../support/userActions';

const POLL_INTERVAL_MS = 500;
const TOUCH_DELAY_MS = 200;

/** Opens Diagnostics from the Home tab and starts a run. */
export async function startDiagnosticRun() {
  await pressButton(/^Diagnostics/);
  await pressButton(/^Start /);
}

/** Plays a run without errors, touching each circle 200 to 700 ms after it appears. */
export async function playDiagnosticRun() {
  await startDiagnosticRun();
  while (screen.queryByText(/^Part \d of 2$/) !== null) {
    const circle = screen.queryByLabelText('Circle');
    if (circle !== null) {
      await advanceTimers(TOUCH_DELAY_MS);
      await fireEvent(circle, 'responderGrant');
    }
    await advanceTimers(POLL_INTERVAL_MS);
  }
}
