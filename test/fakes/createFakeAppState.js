import { createListenerSet } from './createListenerSet';

/** React Native's AppState. `setState` takes 'active', 'inactive' or 'background'. */
export function createFakeAppState() {
  const listenerSets = { change: createListenerSet(), blur: createListenerSet() };

  return {
    currentState: 'active',
    addEventListener: (eventName, listener) => listenerSets[eventName].addListener(listener),

    setState(state) {
      this.currentState = state;
      listenerSets.change.emitEvent(state);
    },
    /** Emits the event of Android's notification shade. */
    emitBlur: () => listenerSets.blur.emitEvent(),
  };
}
