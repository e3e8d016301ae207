import { buildProfile } from './profiles';
import { NOW } from './time';

/**
 * Returns the text of a version 1 backup of `records`, with a default profile unless they have one.
 * `overrides` replace the backup's other fields.
 */
export function buildBackupText(records, overrides) {
  const backup = {
    format: 'landfall-backup',
    version: 1,
    exportedAt: NOW,
    records: { profile: buildProfile(), ...records },
    ...overrides,
  };
  return JSON.stringify(backup, null, 2);
}
