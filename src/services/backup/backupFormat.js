import * as v from 'valibot';

import { TimestampSchema } from '../../shared/domain/records/fieldSchemas';
import { areRecordsConsistent } from '../../shared/domain/records/recordConsistency';
import { FORMAT_VERSION, RECORD_TYPES } from '../../shared/domain/records/recordTypes';
import { repairRecords } from '../../shared/domain/records/repairRecords';

const BACKUP_FORMAT = 'landfall-backup';
const RAW_EXPORT_FORMAT = 'landfall-raw-export';
const LEADING_BYTE_ORDER_MARK = /^\uFEFF/;

const BACKUP_RECORD_NAMES = Object.keys(RECORD_TYPES).filter(
  name => !RECORD_TYPES[name].isDeviceOnly,
);

/** `value` has passed its schema, so either all of its items have an `id` or none does. */
function hasUniqueIds(value) {
  if (!Array.isArray(value) || value[0]?.id === undefined) {
    return true;
  }
  return new Set(value.map(item => item.id)).size === value.length;
}

/** `item` must have every field in `fieldNames`. */
function omitUnknownFields(item, fieldNames) {
  const hasUnknownFields = Object.keys(item).length > fieldNames.length;
  return hasUnknownFields ? Object.fromEntries(fieldNames.map(name => [name, item[name]])) : item;
}

function createValueSchema({ schema, defaultValue, partitionField, fieldNames }) {
  const valueSchema = v.pipe(v.optional(schema, defaultValue), v.check(hasUniqueIds));
  if (partitionField === undefined) {
    return valueSchema;
  }
  return v.pipe(
    valueSchema,
    v.mapItems(item => omitUnknownFields(item, fieldNames)),
    v.sortItems((first, second) => first[partitionField] - second[partitionField]),
  );
}

function createBackupSchema() {
  const recordSchemas = BACKUP_RECORD_NAMES.map(name => [
    name,
    createValueSchema(RECORD_TYPES[name]),
  ]);
  return v.object({
    version: v.literal(FORMAT_VERSION),
    exportedAt: TimestampSchema,
    records: v.object(Object.fromEntries(recordSchemas)),
  });
}

export function serializeBackup(records, exportedAt) {
  const backup = {
    // First, so that a truncated file is still recognized as a backup.
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    exportedAt,
    records: Object.fromEntries(BACKUP_RECORD_NAMES.map(name => [name, records[name]])),
  };
  return JSON.stringify(backup);
}

/**
 * Validates the whole of `text`. Returns `{ ok: true, backup }`, where `backup.records` has
 * every record type that is not `isDeviceOnly`, or `{ ok: false, reason }` with the reason
 * 'truncated', 'foreign', 'rawExport', 'newerVersion' or 'invalid'.
 */
export function parseBackup(text) {
  let content;
  try {
    content = JSON.parse(text.replace(LEADING_BYTE_ORDER_MARK, ''));
  } catch {
    return { ok: false, reason: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' };
  }
  if (content?.format !== BACKUP_FORMAT) {
    return { ok: false, reason: content?.format === RAW_EXPORT_FORMAT ? 'rawExport' : 'foreign' };
  }
  if (content.version > FORMAT_VERSION) {
    return { ok: false, reason: 'newerVersion' };
  }
  const { success, output } = v.safeParse(createBackupSchema(), content, { abortEarly: true });
  if (!success || !areRecordsConsistent(output.records)) {
    return { ok: false, reason: 'invalid' };
  }
  return { ok: true, backup: { ...output, records: repairRecords(output.records) } };
}

/** `values` are the stored texts by key. They stay unparsed, so damaged ones are preserved. */
export function serializeRawExport(values, exportedAt) {
  return JSON.stringify({ format: RAW_EXPORT_FORMAT, exportedAt, values }, null, 2);
}
