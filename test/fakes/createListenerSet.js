/** The event listeners of a fake, with React Native's subscription shape. */
export function createListenerSet() {
  const listeners = new Set();

  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: event => [...listeners].forEach(listener => listener(event)),
  };
}
