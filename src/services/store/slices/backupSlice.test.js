import { buildBackupText } from '../../../../test/factories/backups';
import { buildCraving } from '../../../../test/factories/logEntries';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';
import { readStoredRecords } from '../../../../test/support/storedRecords';
import { parseBackup } from '../../backup/backupFormat';

const STORED_RECORDS = {
  profile: buildProfile(),
  logEntries: [buildCraving({ at: getTimestampDaysAgo(90) })],
  customTriggers: [{ id: 'stored', label: 'Stored', isArchived: false }],
  beaconDevice: { anonId: 'stored', isRegistered: true },
};
const BACKUP_RECORDS = {
  profile: buildProfile({ nicotineType: 'snus' }),
  logEntries: [buildCraving()],
  customTriggers: [{ id: 'backup', label: 'Backup', isArchived: false }],
};

async function createPopulatedStore() {
  const testStore = await createTestStore({ records: STORED_RECORDS });
  const { backup } = parseBackup(
    buildBackupText({ ...BACKUP_RECORDS, beaconDevice: { anonId: 'backup', isRegistered: true } }),
  );
  return { ...testStore, backup, storage: testStore.services.storage };
}

async function createUnreadableStore() {
  const testStore = await createPopulatedStore();
  await testStore.storage.setMany({ profile: '{' });
  return { ...testStore, ...(await createTestStore({ storage: testStore.storage })) };
}

describe('restoreBackup', () => {
  test('replaces the stored records with those of the backup', async () => {
    const { actions, backup, storage } = await createPopulatedStore();

    await actions.restoreBackup(backup);

    expect(await readStoredRecords(storage)).toMatchObject(BACKUP_RECORDS);
  });

  test('sets loadStatus to "loaded" after a failed load', async () => {
    const { actions, backup, store } = await createUnreadableStore();

    await actions.restoreBackup(backup);

    expect(store.getState().loadStatus).toBe('loaded');
  });

  test.each(['getAllKeys', 'setMany'])('changes nothing when %s fails', async failingMethod => {
    const { actions, backup, storage } = await createUnreadableStore();
    const previousValues = storage.getValues();
    storage.failCalls([failingMethod]);

    await actions.restoreBackup(backup);

    expect(storage.getValues()).toEqual(previousValues);
  });

  test.each(['getMany', 'removeMany'])('restores everything when %s fails', async failingMethod => {
    const { actions, backup, storage } = await createUnreadableStore();
    storage.failCalls([failingMethod]);

    await actions.restoreBackup(backup);

    storage.clearFailures();
    expect(await readStoredRecords(storage)).toMatchObject(BACKUP_RECORDS);
  });
});

describe('deleteAllData', () => {
  test('removes readable and unreadable values, except the anonId to unregister', async () => {
    const { actions, services, storage } = await createUnreadableStore();
    services.beaconClient.setFailure('unreachable');

    await actions.deleteAllData();

    expect(storage.getValues()).toEqual({ anonIdsToUnregister: '{"version":1,"data":["stored"]}' });
  });

  test('clears the file cache', async () => {
    const { actions, services } = await createPopulatedStore();

    await actions.deleteAllData();

    expect(services.fileSystem.isCacheCleared()).toBe(true);
  });

  test('does not unregister the device when the write fails', async () => {
    const { actions, services, storage } = await createPopulatedStore();
    storage.failCalls(['setMany']);

    await actions.deleteAllData();
    await actions.unregisterDeletedDevices();

    expect(services.pushGateway.listCalls('unregister')).toEqual([]);
  });
});

describe('an isDeviceOnly record type', () => {
  test('is not read from a backup', async () => {
    const { backup } = await createPopulatedStore();

    expect(backup.records).not.toHaveProperty('beaconDevice');
  });

  test('keeps its value through restoreBackup', async () => {
    const { actions, backup, storage } = await createPopulatedStore();

    await actions.restoreBackup(backup);

    expect((await readStoredRecords(storage)).beaconDevice.anonId).toBe('stored');
  });

  test('keeps its value through restoreBackup after a failed load', async () => {
    const { actions, backup, storage } = await createUnreadableStore();

    await actions.restoreBackup(backup);

    expect((await readStoredRecords(storage)).beaconDevice.anonId).toBe('stored');
  });
});
