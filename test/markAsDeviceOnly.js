import { RECORD_TYPES } from '../src/shared/domain/records/recordTypes';

/** Sets `isDeviceOnly` on the record type `name` for each test of the enclosing `describe`. */
export function markAsDeviceOnly(name) {
  const recordType = RECORD_TYPES[name];

  beforeEach(() => {
    RECORD_TYPES[name] = { ...recordType, isDeviceOnly: true };
  });

  afterEach(() => {
    RECORD_TYPES[name] = recordType;
  });
}
