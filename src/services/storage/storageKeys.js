import { getMonth } from './partitions';

// A key is a record name ('profile'), a partition ('logEntries/2027-01') or a slip index
// ('logEntries/2027-01/slips'). A slip index repeats the slips of its log partition, so that a
// launch can read them without the cravings and wins.

const SLIP_INDEX_SUFFIX = '/slips';

export function getRecordName(key) {
  return key.split('/')[0];
}

export function createPartitionKey(recordName, monthName) {
  return `${recordName}/${monthName}`;
}

export function createSlipIndexKey(partitionKey) {
  return partitionKey + SLIP_INDEX_SUFFIX;
}

function isSlipIndexKey(key) {
  return key.endsWith(SLIP_INDEX_SUFFIX);
}

/** Returns the `keys` that together hold every record once. */
export function listRecordKeys(keys) {
  return keys.filter(key => !isSlipIndexKey(key));
}

/**
 * Like `listRecordKeys`, with the slip index instead of the partition for each log month before
 * that of `logStartAt`.
 */
export function listPartialKeys(keys, logStartAt) {
  const firstPartitionKey = createPartitionKey('logEntries', getMonth(logStartAt).name);
  const isEarlierLogKey = key => getRecordName(key) === 'logEntries' && key < firstPartitionKey;
  return keys.filter(key => (isEarlierLogKey(key) ? isSlipIndexKey(key) : !isSlipIndexKey(key)));
}
