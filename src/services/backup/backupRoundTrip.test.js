import fc from 'fast-check';

import {
  ARBITRARIES_BY_RECORD_NAME,
  RECORDS_ARBITRARY,
} from '../../../test/factories/recordArbitraries';
import { createTestStore } from '../../../test/support/createTestStore';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { readStoredRecords } from '../../../test/support/storedRecords';
import { RECORD_TYPES } from '../../shared/domain/records/recordTypes';
import { parseBackup } from './backupFormat';

const DEVICE_ONLY_DEFAULTS = {
  beaconDevice: null,
  anonIdsToUnregister: [],
  cachedSignals: [],
  remindersSeenAt: null,
  cachedEntitlement: null,
};

/** Returns the text of the backup, and `records` as the store reconciled them at launch. */
async function exportRecords(records) {
  const { actions, services, getRecords } = await createTestStore({ records });
  await actions.exportBackup();
  return { text: services.fileSystem.savedFiles[0].text, exportedRecords: getRecords() };
}

test('every record type has a generator', () => {
  expect(Object.keys(ARBITRARIES_BY_RECORD_NAME).sort()).toEqual(Object.keys(RECORD_TYPES).sort());
});

test('export then restore on a new device is the identity, except for device-only records', async () => {
  await fc.assert(
    fc.asyncProperty(RECORDS_ARBITRARY, async records => {
      const { text, exportedRecords } = await exportRecords(records);
      const { actions, services } = await createTestStore();

      await actions.restoreBackup(parseBackup(text).backup);

      const storedRecords = await readStoredRecords(services.storage);
      expect(storedRecords).toEqual({ ...exportedRecords, ...DEVICE_ONLY_DEFAULTS });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a restore over other records exports the same file again', async () => {
  await fc.assert(
    fc.asyncProperty(RECORDS_ARBITRARY, RECORDS_ARBITRARY, async (records, previousRecords) => {
      const { text } = await exportRecords(records);
      const { actions, services } = await createTestStore({ records: previousRecords });

      await actions.restoreBackup(parseBackup(text).backup);

      const secondExport = await exportRecords(await readStoredRecords(services.storage));
      expect(secondExport.text).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a backup contains no anonId', async () => {
  const { text } = await exportRecords({
    beaconDevice: { anonId: 'credential-1', isRegistered: true },
    anonIdsToUnregister: ['credential-2'],
  });

  expect(text).not.toContain('credential');
});
