import { useEffect, useEffectEvent, useState } from 'react';

import {
  advanceDiagnosticSession,
  createDiagnosticSession,
  recordTouch,
  summarizeResults,
} from '../../../shared/domain/diagnostics/diagnosticSession';
import { useServices } from '../../../shared/hooks/useServices';

/** Runs a session from mount, and calls `onFinish` with the result of `summarizeResults`. */
export function useDiagnosticSession(onFinish) {
  const { clock } = useServices();
  const [session, setSession] = useState(() =>
    createDiagnosticSession(clock.getTimestamp(), clock.getMonotonicTime()),
  );
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (session.phase === 'finished') {
      handleFinish(summarizeResults(session.results));
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      const now = clock.getMonotonicTime();
      // A touch that has not rendered yet may already have ended this phase.
      setSession(current =>
        current === session ? advanceDiagnosticSession(current, now) : current,
      );
    }, session.phaseEndsAt - clock.getMonotonicTime());
    return () => clearTimeout(timeoutId);
  }, [clock, session]);

  function handleTouchDown(positionIndex) {
    const now = clock.getMonotonicTime();
    setSession(current => recordTouch(current, positionIndex, now));
  }

  return { session, handleTouchDown };
}
