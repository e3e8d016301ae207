import { createListenerSet } from './createListenerSet';

/** React Native's AppState. `setState` takes 'active', 'inactive' or 'background'. */
export function createFakeAppState() {
  const { addListener, emitEvent } = createListenerSet();

  return {
    currentState: 'active',
    addEventListener: (eventName, listener) => addListener(listener),

    setState(state) {
      this.currentState = state;
      emitEvent(state);
    },
  };
}
