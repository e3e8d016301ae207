import { createRecordRepository } from '../../src/services/storage/createRecordRepository';
import { DEFAULT_RECORDS } from '../../src/shared/domain/records/recordTypes';

/** Replaces the contents of `storage` with `records`; omitted record types take their defaults. */
export function writeStoredRecords(storage, records) {
  return createRecordRepository(storage).replaceRecords({ ...DEFAULT_RECORDS, ...records });
}

export function readStoredRecords(storage) {
  return createRecordRepository(storage).loadRecords();
}
