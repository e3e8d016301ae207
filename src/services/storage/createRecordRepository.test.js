import fc from 'fast-check';

import { buildGameScore } from '../../../test/factories/gameScores';
import { buildCraving, buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { listSlips } from '../../shared/domain/log/slips';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { createRange } from '../../shared/utils/arrays';
import { createRecordRepository } from './createRecordRepository';

const DECEMBER_ENTRY = buildCraving({ at: Date.parse('2026-12-31T23:59:59.999Z') });
const JANUARY_ENTRY = buildCraving({ at: Date.parse('2027-01-01T00:00:00Z') });
const RECORDS = {
  ...DEFAULT_RECORDS,
  profile: buildProfile(),
  logEntries: [DECEMBER_ENTRY, JANUARY_ENTRY],
};

async function createPopulatedRepository() {
  const storage = createFakeStorage();
  const repository = createRecordRepository(storage);
  await repository.saveChanges(DEFAULT_RECORDS, RECORDS);
  return { storage, repository };
}

describe('loadRecords', () => {
  test('returns the defaults from empty storage', async () => {
    expect(await createRecordRepository(createFakeStorage()).loadRecords()).toEqual(
      DEFAULT_RECORDS,
    );
  });

  test('returns the saved records', async () => {
    const { repository } = await createPopulatedRepository();

    expect(await repository.loadRecords()).toEqual(RECORDS);
  });

  test('orders partitions by month regardless of write order', async () => {
    const repository = createRecordRepository(createFakeStorage());
    const januaryRecords = { ...RECORDS, logEntries: [JANUARY_ENTRY] };
    await repository.saveChanges(DEFAULT_RECORDS, januaryRecords);
    await repository.saveChanges(januaryRecords, RECORDS);

    expect((await repository.loadRecords()).logEntries).toEqual([DECEMBER_ENTRY, JANUARY_ENTRY]);
  });

  test('reads more keys than fit in one batch', async () => {
    const repository = createRecordRepository(createFakeStorage());
    const logEntries = createRange(1000).map(month => buildCraving({ at: Date.UTC(2000, month) }));
    await repository.replaceRecords({ ...RECORDS, logEntries });

    expect((await repository.loadRecords()).logEntries).toHaveLength(1000);
  });

  test.each([
    ['truncated JSON', 'unreadable', { profile: '{"version":1,"data":{' }],
    ['a missing version', 'unreadable', { profile: '{"data":null}' }],
    ['an invalid record', 'unreadable', { 'logEntries/2027-01': '{"version":1,"data":[{}]}' }],
    ['a newer version', 'newerVersion', { profile: '{"version":2,"data":{}}' }],
    ['an unknown key of a newer version', 'newerVersion', { other: '{"version":2,"data":1}' }],
  ])('rejects %s with reason "%s"', async (description, reason, initialValues) => {
    const repository = createRecordRepository(createFakeStorage({ initialValues }));

    await expect(repository.loadRecords()).rejects.toMatchObject({ reason });
  });
});

describe('loadPartialRecords', () => {
  test('omits the cravings of the months before that of logStartAt', async () => {
    const { repository } = await createPopulatedRepository();

    const records = await repository.loadPartialRecords(Date.parse('2027-01-20'));

    expect(records).toEqual({ ...RECORDS, logEntries: [JANUARY_ENTRY] });
  });

  test('returns every record if the log has no earlier month', async () => {
    const { repository } = await createPopulatedRepository();

    expect(await repository.loadPartialRecords(DECEMBER_ENTRY.at)).toEqual(RECORDS);
  });

  test('returns a record type whose key sorts before the log partitions', async () => {
    const { repository } = await createPopulatedRepository();
    const gameScores = [buildGameScore({ at: DECEMBER_ENTRY.at })];
    await repository.saveChanges(RECORDS, { ...RECORDS, gameScores });

    const records = await repository.loadPartialRecords(JANUARY_ENTRY.at);

    expect(records.gameScores).toEqual(gameScores);
  });

  test('returns each slip once after any sequence of saves', async () => {
    const entries = createRange(12).map(index =>
      (index % 3 === 0 ? buildCraving : buildSlip)({ at: Date.UTC(2027, 0, 10 * (index + 1)) }),
    );
    const logsArbitrary = fc.array(fc.subarray(entries), { minLength: 1 });

    const property = fc.asyncProperty(logsArbitrary, async logs => {
      const { repository } = await createPopulatedRepository();
      let records = RECORDS;
      for (const log of logs) {
        const nextRecords = { ...records, logEntries: [DECEMBER_ENTRY, ...log] };
        await repository.saveChanges(records, nextRecords);
        records = nextRecords;
      }

      const { logEntries } = await repository.loadPartialRecords(Date.parse('2027-03-01'));

      expect(listSlips(logEntries)).toEqual(listSlips(records.logEntries));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('loadReadableRecords', () => {
  test('substitutes the default for only the record type that is unreadable', async () => {
    const { storage, repository } = await createPopulatedRepository();
    await storage.setMany({ 'logEntries/2027-01': '{' });

    expect(await repository.loadReadableRecords()).toEqual({ ...RECORDS, logEntries: [] });
  });

  test('returns the defaults when getMany rejects', async () => {
    const { storage, repository } = await createPopulatedRepository();
    storage.failCalls(['getMany']);

    expect(await repository.loadReadableRecords()).toEqual(DEFAULT_RECORDS);
  });
});

describe('saveChanges', () => {
  test('stores a collection as one value per UTC month', async () => {
    const { storage } = await createPopulatedRepository();

    expect(await storage.getAllKeys()).toEqual([
      'profile',
      'logEntries/2026-12',
      'logEntries/2027-01',
    ]);
  });

  test('writes only the partition that changed', async () => {
    const { storage, repository } = await createPopulatedRepository();
    const setMany = jest.spyOn(storage, 'setMany');

    await repository.saveChanges(RECORDS, {
      ...RECORDS,
      logEntries: [DECEMBER_ENTRY, { ...JANUARY_ENTRY, intensity: 2 }],
    });

    expect(setMany.mock.calls).toEqual([[{ 'logEntries/2027-01': expect.any(String) }]]);
  });

  test('removes an entry from the partition that it moved out of', async () => {
    const { repository } = await createPopulatedRepository();
    const logEntries = [JANUARY_ENTRY, { ...DECEMBER_ENTRY, at: JANUARY_ENTRY.at + 1 }];

    await repository.saveChanges(RECORDS, { ...RECORDS, logEntries });

    expect((await repository.loadRecords()).logEntries).toEqual(logEntries);
  });

  test('rejects a record that could not be loaded again', async () => {
    const { repository } = await createPopulatedRepository();
    const invalidRecords = { ...RECORDS, logEntries: [buildCraving({ intensity: 11 })] };

    await expect(repository.saveChanges(RECORDS, invalidRecords)).rejects.toThrow('isLogEntry');
  });
});

describe('replaceRecords', () => {
  test('removes obsolete keys', async () => {
    const { storage, repository } = await createPopulatedRepository();

    await repository.replaceRecords(DEFAULT_RECORDS);

    expect(storage.getValues()).toEqual({});
  });

  test('removes obsolete slip indexes', async () => {
    const { storage, repository } = await createPopulatedRepository();
    await repository.saveChanges(RECORDS, { ...RECORDS, logEntries: [buildSlip()] });

    await repository.replaceRecords(DEFAULT_RECORDS);

    expect(storage.getValues()).toEqual({});
  });

  test('takes effect even if the removal of obsolete keys fails', async () => {
    const { storage, repository } = await createPopulatedRepository();
    storage.failCalls(['removeMany']);

    await repository.replaceRecords(DEFAULT_RECORDS);

    expect(await repository.loadRecords()).toEqual(DEFAULT_RECORDS);
  });
});
