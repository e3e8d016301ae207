import { createListenerSet } from './createListenerSet';

/**
 * React Native's Linking. It records each outgoing URL in `openedUrls`, or rejects after
 * `failOpening()`. `initialUrl` launches the app, and `receiveUrl` delivers a URL while it runs.
 */
export function createFakeLinking({ initialUrl = null } = {}) {
  const { addListener, emitEvent } = createListenerSet();
  const openedUrls = [];
  let canOpenUrls = true;

  return {
    getInitialURL: async () => initialUrl,
    addEventListener: (eventName, listener) => addListener(listener),
    async openURL(url) {
      if (!canOpenUrls) {
        throw new Error(`No application handles "${url}"`);
      }
      openedUrls.push(url);
    },

    openedUrls,
    receiveUrl: url => emitEvent({ url }),
    failOpening() {
      canOpenUrls = false;
    },
  };
}
