import { buildBackupText } from '../../../test/factories/backups';
import { buildProfile } from '../../../test/factories/profiles';
import { buildSignal } from '../../../test/factories/signals';
import { createTestStore } from '../../../test/support/createTestStore';
import { parseBackup } from '../backup/backupFormat';
import { createBeaconClient } from './createBeaconClient';
import { selectSignals } from './createSignalFeed';

const LATENCY_MS = 2000;
const SIGNAL = buildSignal();
const POST = { day: 4, nicotineType: 'snus', text: 'Mine' };

const REQUESTS = [
  ['refreshSignals', undefined],
  ['postSignal', POST],
  ['supportSignal', SIGNAL.id],
  ['flagSignal', SIGNAL.id],
  ['blockAuthor', SIGNAL.id],
  ['deleteSignal', SIGNAL.id],
];

async function createBeaconStore() {
  const testStore = await createTestStore({
    records: { profile: buildProfile(), beaconDevice: { anonId: 'old', isRegistered: false } },
  });
  testStore.services.beaconClient.addSignals([SIGNAL, buildSignal()]);
  await testStore.actions.refreshSignals();
  return { ...testStore, ...testStore.services };
}

function createNextProfile(actions) {
  return actions.restoreBackup(parseBackup(buildBackupText({})).backup);
}

test('a delete-all discards the feed in memory', async () => {
  const { actions, store } = await createBeaconStore();

  await actions.deleteAllData();

  expect(selectSignals(store.getState())).toEqual([]);
});

test('the next profile never sends the old anonId', async () => {
  const { actions, beaconClient } = await createBeaconStore();
  beaconClient.setFailure('unreachable');
  await actions.deleteAllData();
  await createNextProfile(actions);

  await actions.postSignal(POST);

  expect(beaconClient.listCalls('postSignal')[0].anonId).not.toBe('old');
});

test('the next profile does not repeat the idempotency key of an unconfirmed post', async () => {
  const { actions, beaconClient } = await createBeaconStore();
  beaconClient.setFailure('unreachable');
  await actions.postSignal(POST);
  await actions.deleteAllData();
  await createNextProfile(actions);

  await actions.postSignal(POST);

  const [firstCall, secondCall] = beaconClient.listCalls('postSignal');
  expect(secondCall.argument.idempotencyKey).not.toBe(firstCall.argument.idempotencyKey);
});

test('a second delete-all keeps both pending anonIds', async () => {
  const { actions, beaconClient, getRecords } = await createBeaconStore();
  beaconClient.setFailure('unreachable');
  await actions.deleteAllData();
  await createNextProfile(actions);
  await actions.refreshSignals();
  const { anonId } = getRecords().beaconDevice;

  await actions.deleteAllData();

  expect(getRecords().anonIdsToUnregister).toEqual(['old', anonId]);
});

test('an anonId stays pending when unregister rejects', async () => {
  const { actions, pushGateway, getRecords } = await createBeaconStore();
  pushGateway.failCalls(['unregister']);
  await actions.deleteAllData();

  await actions.unregisterDeletedDevices();

  expect(getRecords().anonIdsToUnregister).toEqual(['old']);
});

test('a build without a Beacon address leaves no anonId pending', async () => {
  const { actions, getRecords } = await createTestStore({
    records: { profile: buildProfile() },
    beaconClient: createBeaconClient({ baseUrl: null }),
  });
  await actions.refreshSignals();

  await actions.deleteAllData();

  expect(getRecords().anonIdsToUnregister).toEqual([]);
});

test.each([
  { state: 'in flight', elapsedMs: LATENCY_MS - 1, expectedCount: 0 },
  { state: 'finished', elapsedMs: LATENCY_MS, expectedCount: 1 },
])(
  'unregister has $expectedCount calls when a request is $state',
  async ({ elapsedMs, expectedCount }) => {
    const { actions, beaconClient, pushGateway } = await createBeaconStore();
    beaconClient.setLatency(LATENCY_MS);
    actions.postSignal(POST);

    await actions.deleteAllData();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(pushGateway.listCalls('unregister')).toHaveLength(expectedCount);
  },
);

test('a registration response after a delete-all stores nothing', async () => {
  const { actions, services } = await createTestStore({ records: { profile: buildProfile() } });
  services.beaconClient.setLatency(LATENCY_MS);
  actions.refreshSignals();

  await actions.deleteAllData();
  await jest.runAllTimersAsync();

  expect(services.storage.getValues()).toEqual({});
});

describe.each(REQUESTS)('the response to %s', (actionName, argument) => {
  async function startRequest() {
    const testStore = await createBeaconStore();
    testStore.beaconClient.setLatency(LATENCY_MS);
    testStore.actions[actionName](argument);
    await jest.advanceTimersByTimeAsync(0);
    return testStore;
  }

  test('restores nothing when it arrives during a delete-all', async () => {
    const { actions, storage, store } = await startRequest();
    const { getAllKeys } = storage;
    storage.getAllKeys = () => jest.advanceTimersByTimeAsync(LATENCY_MS).then(getAllKeys);

    await actions.deleteAllData();
    await jest.runAllTimersAsync();

    expect(storage.getValues()).toEqual({});
    expect(selectSignals(store.getState())).toEqual([]);
  });

  test('restores nothing when it arrives after a delete-all', async () => {
    const { actions, storage, store } = await startRequest();

    await actions.deleteAllData();
    await jest.runAllTimersAsync();

    expect(storage.getValues()).toEqual({});
    expect(selectSignals(store.getState())).toEqual([]);
  });

  test('does not change the records of the next profile', async () => {
    const { actions, beaconClient, getRecords } = await startRequest();
    beaconClient.setFailure('unreachable');
    beaconClient.setLatency(0);
    await actions.deleteAllData();
    await createNextProfile(actions);
    await actions.refreshSignals();
    const expectedRecords = getRecords();

    await jest.runAllTimersAsync();

    expect(getRecords()).toEqual(expectedRecords);
  });
});
