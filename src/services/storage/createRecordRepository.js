import * as v from 'valibot';

import { createRange } from '../../shared/domain/arrays';
import { DEFAULT_RECORDS, RECORD_TYPES } from '../../shared/domain/records/recordTypes';
import { findChangedPartitions } from './partitions';
import { deserializeValue, serializeValue, TOMBSTONE } from './storedValue';

// SQLite's limit on bound parameters, which applies to the key list of getMany and removeMany.
const MAX_KEYS_PER_BATCH = 999;

function splitIntoBatches(keys) {
  return createRange(Math.ceil(keys.length / MAX_KEYS_PER_BATCH)).map(index =>
    keys.slice(index * MAX_KEYS_PER_BATCH, (index + 1) * MAX_KEYS_PER_BATCH),
  );
}

function getRecordName(key) {
  return key.split('/')[0];
}

/** Returns serialized values by storage key for whatever differs between the two record sets. */
function serializeChanges(previousRecords, nextRecords) {
  const entries = Object.entries(RECORD_TYPES)
    .filter(([name]) => previousRecords[name] !== nextRecords[name])
    .flatMap(([name, { schema, partitionField }]) => {
      if (partitionField === undefined) {
        return [[name, serializeValue(nextRecords[name], schema)]];
      }
      return findChangedPartitions({
        previousItems: previousRecords[name],
        nextItems: nextRecords[name],
        partitionField,
      }).map(({ monthName, items }) => [`${name}/${monthName}`, serializeValue(items, schema)]);
    });
  return Object.fromEntries(entries);
}

function deserializeRecords(textsByKey) {
  // Sorted keys put a collection's partitions in chronological order. A key of an unknown record
  // type is read only for its version.
  const values = Object.keys(textsByKey)
    .sort()
    .map(key => {
      const name = getRecordName(key);
      const schema = RECORD_TYPES[name]?.schema ?? v.unknown();
      return { name, data: deserializeValue({ key, text: textsByKey[key], schema }) };
    })
    .filter(value => value.data !== undefined);

  const entries = Object.entries(RECORD_TYPES).map(([name, { defaultValue, partitionField }]) => {
    const parts = values.filter(value => value.name === name).map(value => value.data);
    if (parts.length === 0) {
      return [name, defaultValue];
    }
    return [name, partitionField === undefined ? parts[0] : parts.flat()];
  });
  return Object.fromEntries(entries);
}

/** Reads and writes RECORD_TYPES in `storage`, which has the AsyncStorage interface. */
export function createRecordRepository(storage) {
  async function readValues(keys) {
    const batches = await Promise.all(splitIntoBatches(keys).map(batch => storage.getMany(batch)));
    return Object.assign({}, ...batches);
  }

  /** Returns the unparsed texts by key, except those of `isDeviceOnly` record types. */
  async function readExportableValues() {
    const keys = await storage.getAllKeys();
    return readValues(keys.filter(key => !RECORD_TYPES[getRecordName(key)]?.isDeviceOnly));
  }

  /** Rejects with a StoredValueError if any value is unreadable or has a newer version. */
  async function loadRecords() {
    return deserializeRecords(await readValues(await storage.getAllKeys()));
  }

  /** Loads each record type separately. A type that cannot be loaded takes its default. */
  async function loadReadableRecords() {
    const keys = await storage.getAllKeys();
    const entries = Object.keys(RECORD_TYPES).map(async name => {
      const records = await readValues(keys.filter(key => getRecordName(key) === name))
        .then(deserializeRecords)
        .catch(() => DEFAULT_RECORDS);
      return [name, records[name]];
    });
    return Object.fromEntries(await Promise.all(entries));
  }

  /** Writes the values that differ by identity, in one atomic call. */
  async function saveChanges(previousRecords, nextRecords) {
    const entries = serializeChanges(previousRecords, nextRecords);
    if (Object.keys(entries).length > 0) {
      await storage.setMany(entries);
    }
  }

  /** Atomically replaces everything in storage, readable or not, with `records`. */
  async function replaceRecords(records) {
    const entries = serializeChanges(DEFAULT_RECORDS, records);
    const obsoleteKeys = (await storage.getAllKeys()).filter(key => !(key in entries));
    const tombstones = Object.fromEntries(obsoleteKeys.map(key => [key, TOMBSTONE]));
    await storage.setMany({ ...tombstones, ...entries });
    // No transaction spans a set and a remove. A failed removal leaves only tombstones.
    await Promise.allSettled(splitIntoBatches(obsoleteKeys).map(keys => storage.removeMany(keys)));
  }

  return { readExportableValues, loadRecords, loadReadableRecords, saveChanges, replaceRecords };
}
