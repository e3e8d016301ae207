import { buildProfile } from '../../../../test/factories/profiles';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';

const SLIPPED_SESSION = buildSosSession({
  id: 'session-1',
  outcome: 'slipped',
  triggerIds: ['stress'],
});

function createStoreWithProfile(profileOverrides) {
  return createTestStore({ records: { profile: buildProfile(profileOverrides) } });
}

describe('endSosSession', () => {
  test.each([
    ['cigarette', 'cigarette'],
    ['vape', 'puff'],
    ['snus', 'portion'],
    ['pouch', 'pouch'],
  ])('logs a slipped %s session as 1 %s', async (nicotineType, unit) => {
    const { actions, getRecords } = await createStoreWithProfile({ nicotineType });

    await actions.endSosSession(SLIPPED_SESSION);

    expect(getRecords().logEntries).toMatchObject([
      { kind: 'slip', at: NOW, amount: 1, unit, triggerIds: ['stress'] },
    ]);
  });

  test('writes the session and the slip entry in one call', async () => {
    const { actions, services } = await createStoreWithProfile();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await actions.endSosSession(SLIPPED_SESSION);

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['logEntries/2027-01', 'sosSessions/2027-01', 'badgeUnlocks', 'logEntries/2027-01/slips'],
    ]);
  });

  test('neither duplicates nor resets the slip entry when repeated', async () => {
    const { actions, getRecords } = await createStoreWithProfile();
    const { slipEntryId } = await actions.endSosSession(SLIPPED_SESSION);
    await actions.updateLogEntry(slipEntryId, { amount: 3 });

    await actions.endSosSession(SLIPPED_SESSION);

    expect(getRecords().logEntries).toMatchObject([{ amount: 3 }]);
  });

  test('keeps a saved outcome when the session is later ended as abandoned', async () => {
    const { actions, getRecords } = await createStoreWithProfile();
    await actions.endSosSession(SLIPPED_SESSION);

    await actions.endSosSession({ ...SLIPPED_SESSION, outcome: 'abandoned' });

    expect(getRecords().sosSessions).toMatchObject([{ outcome: 'slipped' }]);
  });

  test.each([
    ['before quitAt', buildProfile({ quitAt: getTimestampDaysAgo(-1) })],
    ['without a profile', null],
  ])('saves only the session %s', async (description, profile) => {
    const { actions, getRecords } = await createTestStore({ records: { profile } });

    await actions.endSosSession(SLIPPED_SESSION);

    expect(getRecords()).toMatchObject({ sosSessions: [{ outcome: 'slipped' }], logEntries: [] });
  });
});
