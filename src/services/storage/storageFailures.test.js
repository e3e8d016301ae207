import { buildBackupText } from '../../../test/factories/backups';
import { buildCraving } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { createTestStore } from '../../../test/support/createTestStore';
import { readStoredRecords } from '../../../test/support/storedRecords';
import { parseBackup } from '../backup/backupFormat';

const STORED_ENTRY = buildCraving({ at: getTimestampDaysAgo(90) });
const STORED_RECORDS = {
  profile: buildProfile({ quitAt: getTimestampDaysAgo(100) }),
  logEntries: [STORED_ENTRY],
  beaconDevice: { anonId: 'stored', isRegistered: true },
};
const BACKUP_TEXT = buildBackupText({ logEntries: [buildCraving()] });

/** Fails the storage method `failingMethodName` during `runAction`; null fails nothing. */
async function runWithFailure(runAction, failingMethodName) {
  const { actions, services, getRecords } = await createTestStore({ records: STORED_RECORDS });
  const previousRecords = getRecords();
  const methodNames = [];
  services.beaconClient.setFailure('unreachable');
  services.storage.failCallsWhen(methodName => {
    methodNames.push(methodName);
    return methodName === failingMethodName;
  });

  const { ok } = await runAction(actions);

  services.storage.clearFailures();
  const storedRecords = await readStoredRecords(services.storage);
  return { methodNames, previousRecords, outcome: { ok, storedRecords, records: getRecords() } };
}

describe.each([
  {
    name: 'a save that moves an entry to another month',
    runAction: actions => actions.updateLogEntry(STORED_ENTRY.id, { at: NOW }),
    methodsUntilCommit: ['setMany'],
  },
  {
    name: 'a restore',
    runAction: actions => actions.restoreBackup(parseBackup(BACKUP_TEXT).backup),
    methodsUntilCommit: ['getAllKeys', 'setMany'],
  },
  {
    name: 'a delete-all',
    runAction: actions => actions.deleteAllData(),
    methodsUntilCommit: ['getAllKeys', 'setMany'],
  },
])('$name', ({ runAction, methodsUntilCommit }) => {
  test('makes only the storage calls that the tests below fail', async () => {
    const { methodNames } = await runWithFailure(runAction, null);

    expect(methodNames).toEqual([...methodsUntilCommit, 'removeMany']);
  });

  test.each(methodsUntilCommit)('leaves the old state when %s fails', async methodName => {
    const { outcome, previousRecords } = await runWithFailure(runAction, methodName);

    expect(outcome).toEqual({
      ok: false,
      storedRecords: previousRecords,
      records: previousRecords,
    });
  });

  test('leaves the new state when removeMany fails', async () => {
    const { records } = (await runWithFailure(runAction, null)).outcome;

    const { outcome } = await runWithFailure(runAction, 'removeMany');

    expect(outcome).toEqual({ ok: true, storedRecords: records, records });
  });
});
