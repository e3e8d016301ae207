import { toLocalDate } from '../../shared/utils/calendar';
import { createRecordRepository } from '../storage/createRecordRepository';
import { parseBackup, serializeBackup, serializeRawExport } from './backupFormat';
import { serializeLog } from './logCsv';

export const MAX_BACKUP_MEGABYTES = 50;

// Decimal, as in the file managers of both platforms.
const BYTES_PER_MEGABYTE = 1_000_000;

const MIME_TYPES_BY_EXTENSION = { json: 'application/json', csv: 'text/csv' };

/**
 * Asks the user for a file. Resolves to the result of `parseBackup`, or to `{ ok: false, reason }`
 * with the reason 'cancelled', 'tooLarge' or 'readFailed'.
 */
export async function pickBackup({ fileSystem }) {
  const file = await fileSystem
    .pickTextFile({ maxByteCount: MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE })
    .catch(() => ({ status: 'readFailed' }));
  return file.status === 'read' ? parseBackup(file.text) : { ok: false, reason: file.status };
}

/**
 * Saves `getText(now)` where the user chooses. Resolves to `{ ok: true }`, or to
 * `{ ok: false, reason }` with the reason 'cancelled' or 'writeFailed'.
 */
async function exportFile({ clock, fileSystem }, { baseName, extension, getText }) {
  const now = clock.getTimestamp();
  try {
    const { status } = await fileSystem.saveTextFile({
      fileName: `landfall-${baseName}-${toLocalDate(now)}.${extension}`,
      mimeType: MIME_TYPES_BY_EXTENSION[extension],
      text: await getText(now),
    });
    return status === 'saved' ? { ok: true } : { ok: false, reason: status };
  } catch {
    return { ok: false, reason: 'writeFailed' };
  }
}

export function exportBackup(services, records) {
  return exportFile(services, {
    baseName: 'backup',
    extension: 'json',
    getText: now => serializeBackup(records, now),
  });
}

export function exportLog(services, logEntries, triggerLabelsById) {
  return exportFile(services, {
    baseName: 'log',
    extension: 'csv',
    getText: () => serializeLog(logEntries, triggerLabelsById),
  });
}

export function exportRawValues(services) {
  const { readExportableValues } = createRecordRepository(services.storage);
  return exportFile(services, {
    baseName: 'raw-data',
    extension: 'json',
    getText: async now => serializeRawExport(await readExportableValues(), now),
  });
}
