import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. A call made while `action` is still running is ignored. */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function runAction(...args) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
