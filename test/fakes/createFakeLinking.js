/** React Native's Linking. It records each URL in `openedUrls`, or rejects after `failOpening()`. */
export function createFakeLinking() {
  const openedUrls = [];
  let canOpenUrls = true;

  return {
    async openURL(url) {
      if (!canOpenUrls) {
        throw new Error(`No application handles "${url}"`);
      }
      openedUrls.push(url);
    },

    openedUrls,
    failOpening() {
      canOpenUrls = false;
    },
  };
}
