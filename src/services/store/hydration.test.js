import { buildCraving, buildWin } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { createTestServices } from '../../../test/support/createTestStore';
import { readStoredRecords } from '../../../test/support/storedRecords';
import { FORECAST_HISTORY_DAYS } from '../../shared/domain/insights/forecast';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { MS_PER_DAY } from '../../shared/utils/calendar';
import { createAppStore } from './createAppStore';

const READ_LATENCY_MS = 1000;
const OLD_WIN = buildWin({ at: Date.parse('2026-10-10T12:00:00Z') });
const OLD_PARTITION_KEY = 'logEntries/2026-10';
const RECENT_WIN = buildWin({ at: getTimestampDaysAgo(1) });

/** Returns a store whose partial load has finished and whose complete load has not. */
async function createPartialStore({ now, logEntries = [OLD_WIN, RECENT_WIN] } = {}) {
  const services = await createTestServices({
    now,
    records: {
      profile: buildProfile({ quitAt: getTimestampDaysAgo(100) }),
      logEntries,
    },
    storage: createFakeStorage({ readLatencyMs: READ_LATENCY_MS }),
  });
  const store = createAppStore(services);
  store.getState().hydrateStore();
  await finishRead();
  expect(store.getState().loadStatus).toBe('partial');
  return { getState: store.getState, ...services };
}

function finishRead() {
  return jest.advanceTimersByTimeAsync(READ_LATENCY_MS);
}

describe('the partial load', () => {
  test('omits old wins', async () => {
    const { getState } = await createPartialStore();

    expect(getState().records.logEntries).toEqual([RECENT_WIN]);
  });

  test('includes the oldest craving that the forecast reads, from the previous month', async () => {
    const craving = buildCraving({ at: Date.parse('2026-12-31T23:59:00Z') });
    const now = craving.at + (FORECAST_HISTORY_DAYS + 1) * MS_PER_DAY;

    const { getState } = await createPartialStore({ now, logEntries: [craving] });

    expect(getState().records.logEntries).toEqual([craving]);
  });

  test('reconciles the records in memory', async () => {
    const { getState } = await createPartialStore();

    expect(getState().records.profile.maxCleanDays).toBe(100);
  });
});

describe('the complete load', () => {
  test('adds the omitted entries', async () => {
    const { getState } = await createPartialStore();

    await finishRead();

    expect(getState().records.logEntries).toEqual([OLD_WIN, RECENT_WIN]);
  });

  test('dates a new badge by the complete log', async () => {
    const { getState } = await createPartialStore();

    await finishRead();

    const unlockTimestamps = getState().records.badgeUnlocks.map(unlock => unlock.unlockedAt);
    expect(unlockTimestamps).toContain(OLD_WIN.at);
  });

  test('leaves storage unchanged if an omitted partition is unreadable', async () => {
    const { getState, storage } = await createPartialStore();
    await storage.setMany({ [OLD_PARTITION_KEY]: '{' });
    const previousValues = storage.getValues();
    getState().addLogEntry({ kind: 'craving', intensity: 5 });

    await finishRead();

    expect(storage.getValues()).toEqual(previousValues);
  });

  test('discards the partial records if it fails', async () => {
    const { getState, storage } = await createPartialStore();
    storage.failCalls();

    await finishRead();

    expect(getState().records).toEqual(DEFAULT_RECORDS);
  });

  test('succeeds if only a slip index is unreadable', async () => {
    const services = await createTestServices({ records: { logEntries: [OLD_WIN] } });
    await services.storage.setMany({ [`${OLD_PARTITION_KEY}/slips`]: '{' });

    const result = await createAppStore(services).getState().hydrateStore();

    expect(result).toEqual({ ok: true });
  });
});

describe('an action between the two loads', () => {
  test('keeps the omitted entries of the month that it writes', async () => {
    const { getState, storage } = await createPartialStore();
    getState().addLogEntry(buildCraving({ at: OLD_WIN.at + 1 }));

    await finishRead();

    const { logEntries } = await readStoredRecords(
      createFakeStorage({ initialValues: storage.getValues() }),
    );
    expect(logEntries.map(entry => entry.kind)).toEqual(['win', 'craving', 'win']);
  });

  test('exports a backup with the omitted entries', async () => {
    const { getState, fileSystem } = await createPartialStore();
    getState().exportBackup();

    await finishRead();

    const { records } = JSON.parse(fileSystem.savedFiles[0].text);
    expect(records.logEntries).toEqual([OLD_WIN, RECENT_WIN]);
  });

  test('exports a log with the omitted entries', async () => {
    const { getState, fileSystem } = await createPartialStore();
    getState().exportLog();

    await finishRead();

    expect(fileSystem.savedFiles[0].text).toContain('2026-10-10');
  });

  test('exports nothing if the complete load fails', async () => {
    const { getState, fileSystem, storage } = await createPartialStore();
    storage.failCalls();
    getState().exportBackup();

    await finishRead();

    expect(fileSystem.savedFiles).toEqual([]);
  });
});
