// The app and the server both import this module, so it has no imports that Node cannot resolve.

export const MAX_SIGNAL_LENGTH = 140;

export const SIGNAL_NICOTINE_TYPES = ['cigarette', 'vape', 'snus', 'pouch'];

/** Returns the number of code points in `text` after trimming. A signal has 1 to 140. */
export function getSignalLength(text) {
  return countCodePoints(text.trim());
}

export function countCodePoints(text) {
  return Array.from(text).length;
}
