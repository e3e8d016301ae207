import * as v from 'valibot';

import { TimestampSchema } from '../../shared/domain/records/fieldSchemas';
import { FORMAT_VERSION, RECORD_TYPES } from '../../shared/domain/records/recordTypes';

const BACKUP_FORMAT = 'landfall-backup';
const RAW_EXPORT_FORMAT = 'landfall-raw-export';
const LEADING_BYTE_ORDER_MARK = /^\uFEFF/;

function hasUniqueIds(value) {
  const ids = Array.isArray(value) ? value.flatMap(item => item?.id ?? []) : [];
  return new Set(ids).size === ids.length;
}

function createValueSchema({ schema, defaultValue, partitionField }) {
  const valueSchema = v.pipe(v.optional(schema, defaultValue), v.check(hasUniqueIds));
  if (partitionField === undefined) {
    return valueSchema;
  }
  return v.pipe(
    valueSchema,
    v.sortItems((first, second) => first[partitionField] - second[partitionField]),
  );
}

function createBackupSchema() {
  const recordSchemas = Object.entries(RECORD_TYPES)
    .filter(([, recordType]) => !recordType.isDeviceOnly)
    .map(([name, recordType]) => [name, createValueSchema(recordType)]);
  return v.object({
    version: v.literal(FORMAT_VERSION),
    exportedAt: TimestampSchema,
    records: v.object(Object.fromEntries(recordSchemas)),
  });
}

export function createRefusal(reason) {
  return { status: 'refused', reason };
}

/**
 * Validates the whole of `text`. Returns `{ status: 'valid', backup }`, where `backup.records` has
 * every record type that is not `isDeviceOnly`, or `{ status: 'refused', reason }` with the reason
 * 'truncated', 'foreign', 'rawExport', 'newerVersion' or 'invalid'.
 */
export function parseBackup(text) {
  let content;
  try {
    content = JSON.parse(text.replace(LEADING_BYTE_ORDER_MARK, ''));
  } catch {
    return createRefusal(text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign');
  }
  if (content?.format !== BACKUP_FORMAT) {
    return createRefusal(content?.format === RAW_EXPORT_FORMAT ? 'rawExport' : 'foreign');
  }
  if (content.version > FORMAT_VERSION) {
    return createRefusal('newerVersion');
  }
  const result = v.safeParse(createBackupSchema(), content, { abortEarly: true });
  return result.success ? { status: 'valid', backup: result.output } : createRefusal('invalid');
}

/** `values` are the stored texts by key. They stay unparsed, so damaged ones are preserved. */
export function serializeRawExport(values, exportedAt) {
  return JSON.stringify({ format: RAW_EXPORT_FORMAT, exportedAt, values }, null, 2);
}
