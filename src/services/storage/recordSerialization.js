import * as v from 'valibot';

import { listSlips } from '../../shared/domain/log/slips';
import { RECORD_TYPES } from '../../shared/domain/records/recordTypes';
import { findChangedPartitions } from './partitions';
import { createPartitionKey, createSlipIndexKey, getRecordName } from './storageKeys';
import { deserializeValue, serializeValue, TOMBSTONE } from './storedValue';

/** A default or an empty collection loads as an absent key does, so its key is removed. */
function serializeOrTombstone(value, { schema, defaultValue }) {
  const isEmpty = value === defaultValue || (Array.isArray(value) && value.length === 0);
  return isEmpty ? TOMBSTONE : serializeValue(value, schema);
}

/** Returns a `[key, value]` pair for each stored value of the record `name` that changes. */
function listChangedValues(name, previousValue, nextValue) {
  const { partitionField } = RECORD_TYPES[name];
  if (partitionField === undefined) {
    return previousValue === nextValue ? [] : [[name, nextValue]];
  }
  return findChangedPartitions({
    previousItems: previousValue,
    nextItems: nextValue,
    partitionField,
  }).map(({ monthName, items }) => [createPartitionKey(name, monthName), items]);
}

function listChangedSlipIndexes(previousEntries, nextEntries) {
  return listChangedValues('logEntries', listSlips(previousEntries), listSlips(nextEntries)).map(
    ([partitionKey, slips]) => [createSlipIndexKey(partitionKey), slips],
  );
}

/** Returns serialized values by storage key for whatever differs between the two record sets. */
export function serializeChanges(previousRecords, nextRecords) {
  const changedValues = [
    ...Object.keys(RECORD_TYPES).flatMap(name =>
      listChangedValues(name, previousRecords[name], nextRecords[name]),
    ),
    ...listChangedSlipIndexes(previousRecords.logEntries, nextRecords.logEntries),
  ];
  return Object.fromEntries(
    changedValues.map(([key, value]) => [
      key,
      serializeOrTombstone(value, RECORD_TYPES[getRecordName(key)]),
    ]),
  );
}

/** Throws a StoredValueError if any text is unreadable or has a newer version. */
export function deserializeRecords(textsByKey) {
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
