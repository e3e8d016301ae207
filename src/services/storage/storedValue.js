import * as v from 'valibot';

import { FORMAT_VERSION } from '../../shared/domain/records/recordTypes';

const EnvelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

/** A value without `data`, which loads as if its key were absent. */
export const TOMBSTONE = JSON.stringify({ version: FORMAT_VERSION });

/** `reason` is 'unreadable' or 'newerVersion'. */
export class StoredValueError extends Error {
  constructor({ key, reason, cause }) {
    super(`Cannot load storage key "${key}": ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Validates `data` first, so that the app never writes a value that it could not load. */
export function serializeValue(data, schema) {
  return JSON.stringify({ version: FORMAT_VERSION, data: v.parse(schema, data) });
}

function runParser(key, parse) {
  try {
    return parse();
  } catch (cause) {
    throw new StoredValueError({ key, reason: 'unreadable', cause });
  }
}

/** Returns the validated data in `text`, or undefined for a tombstone. */
export function deserializeValue({ key, text, schema }) {
  const { version, data } = runParser(key, () => v.parse(EnvelopeSchema, JSON.parse(text)));
  if (version > FORMAT_VERSION) {
    throw new StoredValueError({ key, reason: 'newerVersion' });
  }
  if (data === undefined) {
    return undefined;
  }
  return runParser(key, () => v.parse(schema, data, { abortEarly: true }));
}
