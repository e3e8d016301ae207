import { buildCraving, buildSlip } from '../../../../test/factories/logEntries';
import { buildProfile } from '../../../../test/factories/profiles';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';

const ENTRY = buildCraving({ at: getTimestampDaysAgo(1) });

function createStoreWithEntry() {
  return createTestStore({ records: { profile: buildProfile(), logEntries: [ENTRY] } });
}

test('addLogEntry inserts a backdated entry in time order', async () => {
  const { actions, getRecords } = await createStoreWithEntry();

  const { id } = await actions.addLogEntry({ kind: 'win', at: getTimestampDaysAgo(2) });

  expect(getRecords().logEntries.map(entry => entry.id)).toEqual([id, ENTRY.id]);
});

test('addLogEntry never dates an entry in the future', async () => {
  const { actions, getRecords } = await createStoreWithEntry();

  await actions.addLogEntry({ kind: 'win', at: NOW + 1 });

  expect(getRecords().logEntries.at(-1).at).toBe(NOW);
});

test('updateLogEntry keeps the UTC offset after a time zone change', async () => {
  const { actions, getRecords } = await createStoreWithEntry();
  setTimeZone('Asia/Tokyo');

  await actions.updateLogEntry(ENTRY.id, { intensity: 2 });

  expect(getRecords().logEntries).toEqual([{ ...ENTRY, intensity: 2, utcOffsetMinutes: -300 }]);
});

test('restoreLogItem reverses deleteLogItem', async () => {
  const { actions, getRecords } = await createStoreWithEntry();
  const { deletedRecords } = await actions.deleteLogItem(ENTRY.id);

  await actions.restoreLogItem(deletedRecords);

  expect(getRecords().logEntries).toEqual([ENTRY]);
});

describe('a slip from an SOS session', () => {
  const session = buildSosSession({ outcome: 'slipped' });
  const slipRecords = { logEntries: [buildSlip({ id: session.id })], sosSessions: [session] };
  const records = { profile: buildProfile(), ...slipRecords };

  test('is deleted with its session', async () => {
    const { actions, getRecords } = await createTestStore({ records });

    await actions.deleteLogItem(session.id);

    expect(getRecords()).toMatchObject({ logEntries: [], sosSessions: [] });
  });

  test('is restored with its session', async () => {
    const { actions, getRecords } = await createTestStore({ records });
    const { deletedRecords } = await actions.deleteLogItem(session.id);

    await actions.restoreLogItem(deletedRecords);

    expect(getRecords()).toMatchObject(slipRecords);
  });
});
