import { buildProfile } from '../../../../test/factories/profiles';
import { buildSignal, buildSignals } from '../../../../test/factories/signals';
import { createTestStore } from '../../../../test/support/createTestStore';
import { readStoredRecords } from '../../../../test/support/storedRecords';
import { selectSignals } from '../../beacon/createSignalFeed';

const POST = { day: 4, nicotineType: 'snus', text: 'Mine' };

async function createBeaconStore({ signals = [], records } = {}) {
  const testStore = await createTestStore({ records: { profile: buildProfile(), ...records } });
  const { beaconClient, storage } = testStore.services;
  beaconClient.addSignals(signals);
  const getTexts = () => selectSignals(testStore.store.getState()).map(signal => signal.text);
  return { ...testStore, beaconClient, storage, getTexts };
}

describe('registration', () => {
  test('happens once, with the stored anonId', async () => {
    const { actions, beaconClient, storage } = await createBeaconStore();

    await actions.refreshSignals();
    await actions.refreshSignals();

    const { beaconDevice } = await readStoredRecords(storage);
    expect(beaconClient.listCalls('registerDevice')).toMatchObject([
      { anonId: beaconDevice.anonId },
    ]);
  });

  test('uses one anonId for concurrent first requests', async () => {
    const { actions, beaconClient } = await createBeaconStore();

    await Promise.all([actions.refreshSignals(), actions.postSignal(POST)]);

    expect(new Set(beaconClient.calls.map(call => call.anonId)).size).toBe(1);
  });

  test('sends nothing if the anonId cannot be stored', async () => {
    const { actions, beaconClient, storage } = await createBeaconStore();
    storage.failCalls(['setMany']);

    await actions.refreshSignals();

    expect(beaconClient.calls).toEqual([]);
  });

  test('is repeated at the next refresh after a failure', async () => {
    const { actions, beaconClient, getRecords } = await createBeaconStore();
    beaconClient.setFailure('unreachable');
    await actions.refreshSignals();
    beaconClient.clearFailures();

    await actions.refreshSignals();

    expect(beaconClient.listCalls('registerDevice')).toHaveLength(2);
    expect(getRecords().beaconDevice.isRegistered).toBe(true);
  });

  test('is repeated before retrying a write that the server refused as unregistered', async () => {
    const { actions, getTexts } = await createBeaconStore({
      records: { beaconDevice: { anonId: 'unknown-to-server', isRegistered: true } },
    });

    await actions.postSignal(POST);

    expect(getTexts()).toEqual(['Mine']);
  });

  test('retries a write only once', async () => {
    const { actions, beaconClient } = await createBeaconStore();
    beaconClient.postSignal = jest.fn(async () => ({ ok: false, reason: 'notRegistered' }));

    await actions.postSignal(POST);

    expect(beaconClient.postSignal).toHaveBeenCalledTimes(2);
  });
});

describe('the feed', () => {
  test('requests an older page once for concurrent calls', async () => {
    const { actions, beaconClient } = await createBeaconStore({ signals: buildSignals(7) });
    await actions.refreshSignals();

    await Promise.all([actions.loadOlderSignals(), actions.loadOlderSignals()]);

    expect(beaconClient.listCalls('listSignals').map(call => call.argument)).toEqual([null, '3']);
  });

  test('discards an older page that arrives after a refresh', async () => {
    const { actions, beaconClient, getTexts } = await createBeaconStore({
      signals: buildSignals(4),
    });
    await actions.refreshSignals();
    beaconClient.setLatency(1000);
    actions.loadOlderSignals();
    await jest.advanceTimersByTimeAsync(0);
    beaconClient.setLatency(0);

    await actions.refreshSignals();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getTexts()).toEqual(['Signal 1', 'Signal 2', 'Signal 3']);
  });

  test('keeps a signal that was posted during a slow refresh', async () => {
    const { actions, beaconClient, getTexts } = await createBeaconStore();
    beaconClient.setLatency(1000);
    actions.refreshSignals();
    await jest.advanceTimersByTimeAsync(0);
    beaconClient.setLatency(0);

    await actions.postSignal(POST);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getTexts()).toEqual(['Mine']);
  });

  test('continues past a page whose signals the user has all flagged', async () => {
    const signals = buildSignals(4);
    const flaggedSignalIds = signals.slice(0, 3).map(signal => signal.id);
    const { actions, getTexts } = await createBeaconStore({
      signals,
      records: { flaggedSignalIds },
    });

    await actions.refreshSignals();

    expect(getTexts()).toEqual(['Signal 4']);
  });

  test('discards a response that arrives after resetBeaconFeed', async () => {
    const { actions, beaconClient, getTexts } = await createBeaconStore({
      signals: buildSignals(1),
    });
    beaconClient.setLatency(1000);
    actions.refreshSignals();

    actions.resetBeaconFeed();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getTexts()).toEqual([]);
  });

  test('caches only the newest 50 signals', async () => {
    const { actions, store, getRecords } = await createBeaconStore({ signals: buildSignals(54) });
    await actions.refreshSignals();

    while (store.getState().beaconFeed.nextCursor !== null) {
      await actions.loadOlderSignals();
    }

    expect(getRecords().cachedSignals.at(-1).text).toBe('Signal 50');
  });
});

describe('the idempotency key', () => {
  function countKeys(beaconClient) {
    return new Set(beaconClient.listCalls('postSignal').map(call => call.argument.idempotencyKey))
      .size;
  }

  test('is reused when a failed post is retried', async () => {
    const { actions, beaconClient } = await createBeaconStore();
    beaconClient.setFailure('unreachable');
    await actions.postSignal(POST);

    await actions.postSignal(POST);

    expect(countKeys(beaconClient)).toBe(1);
  });

  test('changes with the text', async () => {
    const { actions, beaconClient } = await createBeaconStore();
    beaconClient.setFailure('unreachable');
    await actions.postSignal(POST);

    await actions.postSignal({ ...POST, text: 'Edited' });

    expect(countKeys(beaconClient)).toBe(2);
  });

  test('changes after a successful post', async () => {
    const { actions, beaconClient } = await createBeaconStore();
    await actions.postSignal(POST);

    await actions.postSignal(POST);

    expect(countKeys(beaconClient)).toBe(2);
  });
});

describe('beaconActivity', () => {
  test('counts successful posts and supports', async () => {
    const { actions, getRecords } = await createBeaconStore({
      signals: [buildSignal({ id: '1' }), buildSignal({ id: '2' })],
    });

    await actions.postSignal(POST);
    await actions.supportSignal('1');
    await actions.supportSignal('2');

    expect(getRecords().beaconActivity).toEqual({ postCount: 1, supportCount: 2 });
  });

  test('ignores failed posts and supports', async () => {
    const { actions, beaconClient, getRecords } = await createBeaconStore();
    beaconClient.setFailure('unreachable');

    await actions.postSignal(POST);
    await actions.supportSignal('1');

    expect(getRecords().beaconActivity).toEqual({ postCount: 0, supportCount: 0 });
  });
});
