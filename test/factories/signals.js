import { NOW } from './time';

/** Defaults to another user's signal without support. */
export function buildSignal(overrides) {
  return {
    id: crypto.randomUUID(),
    day: 3,
    nicotineType: 'vape',
    text: 'Still here.',
    supportCount: 0,
    createdAt: NOW,
    isAuthor: false,
    hasViewerSupported: false,
    ...overrides,
  };
}

/** Returns signals with the texts "Signal 1" to "Signal `count`". */
export function buildSignals(count) {
  return Array.from({ length: count }, (_, index) => buildSignal({ text: `Signal ${index + 1}` }));
}
