import { DEFAULT_RECORDS, RECORD_TYPES } from '../../shared/domain/records/recordTypes';
import { splitIntoChunks } from '../../shared/utils/arrays';
import { deserializeRecords, serializeChanges } from './recordSerialization';
import { getRecordName, listPartialKeys, listRecordKeys } from './storageKeys';
import { TOMBSTONE } from './storedValue';

// SQLite's limit on bound parameters, which applies to the key list of getMany and removeMany.
const MAX_KEYS_PER_BATCH = 999;

/** Reads and writes RECORD_TYPES in `storage`, which has the AsyncStorage interface. */
export function createRecordRepository(storage) {
  async function readRecordKeys() {
    return listRecordKeys(await storage.getAllKeys());
  }

  async function readValues(keys) {
    const batches = await Promise.all(
      splitIntoChunks(keys, MAX_KEYS_PER_BATCH).map(batch => storage.getMany(batch)),
    );
    return Object.assign({}, ...batches);
  }

  /** Returns the unparsed texts by key, except those of `isDeviceOnly` record types. */
  async function readExportableValues() {
    const keys = await readRecordKeys();
    return readValues(keys.filter(key => !RECORD_TYPES[getRecordName(key)]?.isDeviceOnly));
  }

  /** Rejects with a StoredValueError if any value is unreadable or has a newer version. */
  async function loadRecords() {
    return deserializeRecords(await readValues(await readRecordKeys()));
  }

  /** Like `loadRecords`, without the cravings and wins of the months before that of `logStartAt`. */
  async function loadPartialRecords(logStartAt) {
    const keys = listPartialKeys(await storage.getAllKeys(), logStartAt);
    return deserializeRecords(await readValues(keys));
  }

  /** Loads each record type separately. A type that cannot be loaded takes its default. */
  async function loadReadableRecords() {
    const keys = await readRecordKeys();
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

  return {
    readExportableValues,
    loadRecords,
    loadPartialRecords,
    loadReadableRecords,
    saveChanges,
    replaceRecords,
  };
}
