import * as v from 'valibot';

import { DEFAULT_RECORDS, RECORD_TYPES } from '../../shared/domain/records/recordTypes';
import { splitIntoChunks } from '../../shared/utils/arrays';
import { findChangedPartitions } from './partitions';
import { deserializeValue, serializeValue, TOMBSTONE } from './storedValue';

// SQLite's limit on bound parameters, which applies to the key list of getMany and removeMany.
const MAX_KEYS_PER_BATCH = 999;

function getRecordName(key) {
  return key.split('/')[0];
}

/** A default or an empty collection loads as an absent key does, so its key is removed. */
function serializeOrTombstone(value, { schema, defaultValue }) {
  const isEmpty = value === defaultValue || (Array.isArray(value) && value.length === 0);
  return isEmpty ? TOMBSTONE : serializeValue(value, schema);
}

/** Returns serialized values by storage key for whatever differs between the two record sets. */
function serializeChanges(previousRecords, nextRecords) {
  const entries = Object.entries(RECORD_TYPES)
    .filter(([name]) => previousRecords[name] !== nextRecords[name])
    .flatMap(([name, recordType]) => {
      const { partitionField } = recordType;
      if (partitionField === undefined) {
        return [[name, serializeOrTombstone(nextRecords[name], recordType)]];
      }
      return findChangedPartitions({
        previousItems: previousRecords[name],
        nextItems: nextRecords[name],
        partitionField,
      }).map(({ monthName, items }) => [
        `${name}/${monthName}`,
        serializeOrTombstone(items, recordType),
      ]);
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
    // concat copies whole arrays, where flat visits each item.
    return [name, partitionField === undefined ? parts[0] : [].concat(...parts)];
  });
  return Object.fromEntries(entries);
}

/** Reads and writes RECORD_TYPES in `storage`, which has the AsyncStorage interface. */
export function createRecordRepository(storage) {
  async function readValues(keys) {
    const batches = await Promise.all(
      splitIntoChunks(keys, MAX_KEYS_PER_BATCH).map(batch => storage.getMany(batch)),
    );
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

  async function writeEntries(entries) {
    const keys = Object.keys(entries);
    if (keys.length === 0) {
      return;
    }
    await storage.setMany(entries);
    // No transaction spans a set and a remove. A failed removal leaves only tombstones.
    const obsoleteKeys = keys.filter(key => entries[key] === TOMBSTONE);
    await Promise.allSettled(
      splitIntoChunks(obsoleteKeys, MAX_KEYS_PER_BATCH).map(batch => storage.removeMany(batch)),
    );
  }

  /** Writes the values that differ by identity, in one atomic call. */
  async function saveChanges(previousRecords, nextRecords) {
    await writeEntries(serializeChanges(previousRecords, nextRecords));
  }

  /** Atomically replaces everything in storage, readable or not, with `records`. */
  async function replaceRecords(records) {
    const keys = await storage.getAllKeys();
    const tombstones = Object.fromEntries(keys.map(key => [key, TOMBSTONE]));
    await writeEntries({ ...tombstones, ...serializeChanges(DEFAULT_RECORDS, records) });
  }

  return { readExportableValues, loadRecords, loadReadableRecords, saveChanges, replaceRecords };
}
