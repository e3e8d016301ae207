import { createFailureInjector } from './createFailureInjector';
import { createListenerSet } from './createListenerSet';

/**
 * React Native's Linking. It records each outgoing URL in `openedUrls`. `initialUrl` launches the
 * app, and `receiveUrl` delivers a URL while it runs.
 */
export function createFakeLinking({ initialUrl = null } = {}) {
  const { throwIfFailing, failureControls } = createFailureInjector('linking');
  const { addListener, emitEvent } = createListenerSet();
  const openedUrls = [];

  return {
    getInitialURL: async () => initialUrl,
    addEventListener: (eventName, listener) => addListener(listener),
    async openURL(url) {
      throwIfFailing('openURL');
      openedUrls.push(url);
    },

    openedUrls,
    receiveUrl: url => emitEvent({ url }),
    ...failureControls,
  };
}
