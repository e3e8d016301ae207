import { buildProfile } from '../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { createTestStore } from '../../../test/support/createTestStore';
import { readStoredRecords } from '../../../test/support/storedRecords';
import { MS_PER_DAY } from '../../shared/utils/calendar';

const CRAVING = { kind: 'craving', intensity: 5 };

function createDay10Store() {
  return createTestStore({
    records: { profile: buildProfile({ quitAt: getTimestampDaysAgo(10.5) }) },
  });
}

test('persists every one of several concurrent actions', async () => {
  const { actions, services } = await createDay10Store();

  await Promise.all([1, 2, 3].map(intensity => actions.addLogEntry({ ...CRAVING, intensity })));

  const { logEntries } = await readStoredRecords(services.storage);
  expect(logEntries.map(entry => entry.intensity)).toEqual([1, 2, 3]);
});

test('resolves to ok: false when a write fails', async () => {
  const { actions, services } = await createDay10Store();
  services.storage.failCalls(['setMany']);

  expect(await actions.addLogEntry(CRAVING)).toMatchObject({ ok: false });
});

test('leaves memory unchanged when a write fails', async () => {
  const { actions, services, getRecords } = await createDay10Store();
  services.storage.failCalls(['setMany']);

  await actions.addLogEntry(CRAVING);

  expect(getRecords().logEntries).toEqual([]);
});

test('accepts a write after a failed one', async () => {
  const { actions, services, getRecords } = await createDay10Store();
  services.storage.failCalls(['setMany']);
  await actions.addLogEntry(CRAVING);
  services.storage.clearFailures();

  await actions.addLogEntry(CRAVING);

  expect(getRecords().logEntries).toHaveLength(1);
});

test('persists maxCleanDays before applying a backdated slip', async () => {
  const { actions, services } = await createDay10Store();
  services.clock.advanceTime(2 * MS_PER_DAY);

  await actions.addLogEntry({
    kind: 'slip',
    amount: 1,
    unit: 'cigarette',
    at: getTimestampDaysAgo(5),
  });

  expect((await readStoredRecords(services.storage)).profile.maxCleanDays).toBe(12);
});

test('writes nothing when reconciliation changes nothing', async () => {
  const { actions, services } = await createDay10Store();
  const setMany = jest.spyOn(services.storage, 'setMany');

  await actions.reconcileRecords();

  expect(setMany).not.toHaveBeenCalled();
});

test('loads the stored records when their reconciliation cannot be saved', async () => {
  const { actions, services, getRecords } = await createDay10Store();
  services.clock.advanceTime(MS_PER_DAY);
  services.storage.failCalls(['setMany']);

  await actions.loadRecords();

  expect(getRecords().profile.maxCleanDays).toBe(10);
});

test('sets loadStatus to readFailed when storage cannot be read', async () => {
  const storage = createFakeStorage();
  storage.failCalls();

  const { store } = await createTestStore({ storage });

  expect(store.getState().loadStatus).toBe('readFailed');
});

test.each(['{', '{"version":2,"data":{}}'])('never overwrites the stored value %s', async text => {
  const storage = createFakeStorage({ initialValues: { settings: text } });
  const { actions } = await createTestStore({ storage });

  await actions.updateSettings({ isHapticsEnabled: false });

  expect(storage.getValues()).toEqual({ settings: text });
});
