/**
 * Calls `onTick` at each multiple of `intervalMs` on the clock and when the app returns to the
 * foreground. Returns a function that unsubscribes.
 */
export function subscribeToClock({ clock, appState }, intervalMs, onTick) {
  let timeoutId;

  function scheduleTick() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, intervalMs - (clock.getTimestamp() % intervalMs));
  }

  function handleTick() {
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const subscription = appState.addEventListener('change', state => {
    if (state === 'active') {
      handleTick();
    }
  });

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
