import { hash } from 'node:crypto';

/** Every `text` contains a random UUID or its hash, so it needs no salt or key stretching. */
export function computeHash(text) {
  return hash('sha256', text, 'base64url');
}
