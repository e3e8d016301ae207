import { NOW } from './time';

/** Returns the text of a version 1 backup of `records`. `overrides` replace its other fields. */
export function buildBackupText(records, overrides) {
  const backup = { format: 'landfall-backup', version: 1, exportedAt: NOW, records, ...overrides };
  return JSON.stringify(backup, null, 2);
}
