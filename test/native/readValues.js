import { readFileSync } from 'node:fs';

/** Returns the distinct values of the first capture group of `pattern` in the file. */
export function readValues(filePath, pattern) {
  const matches = readFileSync(filePath, 'utf8').matchAll(new RegExp(pattern, 'g'));
  return [...new Set(Array.from(matches, match => match[1]))];
}
