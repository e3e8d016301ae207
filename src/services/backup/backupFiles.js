import { toLocalDate } from '../../shared/domain/calendar';
import { createRecordRepository } from '../storage/createRecordRepository';
import { createRefusal, parseBackup, serializeBackup, serializeRawExport } from './backupFormat';
import { serializeLog } from './logCsv';

export const MAX_BACKUP_MEGABYTES = 50;

// Decimal, as in the file managers of both platforms.
const BYTES_PER_MEGABYTE = 1_000_000;

const MIME_TYPES_BY_EXTENSION = { json: 'application/json', csv: 'text/csv' };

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

/**
 * Saves `getText(now)` where the user chooses. The result's `status` is 'saved', 'cancelled' or
 * 'failed'.
 */
async function exportFile({ clock, fileSystem }, { baseName, extension, getText }) {
  const now = clock.getTimestamp();
  try {
    return await fileSystem.saveTextFile({
      fileName: `landfall-${baseName}-${toLocalDate(now)}.${extension}`,
      mimeType: MIME_TYPES_BY_EXTENSION[extension],
      text: await getText(now),
    });
  } catch {
    return { status: 'failed' };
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
