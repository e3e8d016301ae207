import { toLocalDate } from '../../shared/domain/calendar';
import { createRecordRepository } from '../storage/createRecordRepository';
import { createRefusal, parseBackup, serializeRawExport } from './backupFormat';

export const MAX_BACKUP_MEGABYTES = 50;

// Decimal, as in the file managers of both platforms.
const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Asks the user for a file. Resolves to `{ status: 'cancelled' }`, to the result of `parseBackup`,
 * or to a refusal with the reason 'tooLarge' or 'readFailed'.
 */
export async function pickBackup({ fileSystem }) {
  const file = await fileSystem
    .pickTextFile({ maxByteCount: MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE })
    .catch(() => ({ status: 'readFailed' }));
  if (file.status === 'cancelled') {
    return file;
  }
  return file.status === 'read' ? parseBackup(file.text) : createRefusal(file.status);
}

/** Saves the stored texts to a file. The result's `status` is 'saved', 'cancelled' or 'failed'. */
export async function exportRawValues({ clock, fileSystem, storage }) {
  const now = clock.getTimestamp();
  try {
    const values = await createRecordRepository(storage).readExportableValues();
    return await fileSystem.saveTextFile({
      fileName: `landfall-raw-data-${toLocalDate(now)}.json`,
      mimeType: 'application/json',
      text: serializeRawExport(values, now),
    });
  } catch {
    return { status: 'failed' };
  }
}
