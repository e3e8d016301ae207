import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HIGH_LIMITS } from '../../dev/beacon/highLimits.mjs';
import { assertError } from '../../test/server/assertError.mjs';
import { createDeviceClient, sendRequest } from '../../test/server/createDeviceClient.mjs';
import { describeEachRepository } from '../../test/server/describeEachRepository.mjs';

/** Returns the signals newest first. */
async function createSignals(author, signalCount) {
  const signals = [];
  for (let day = 0; day < signalCount; day += 1) {
    signals.unshift(await author.createSignal({ day }));
  }
  return signals;
}

async function getPage(device, cursor = '') {
  return (await device.sendRequest('GET', `/signals?cursor=${cursor}`)).body;
}

describeEachRepository('GET /signals', startApi => {
  test('returns an empty feed', async () => {
    const [viewer] = (await startApi()).devices;

    assert.deepEqual(await getPage(viewer), { signals: [], nextCursor: null });
  });

  test('works without a bearer', async () => {
    const { url, devices } = await startApi();
    const signal = await devices[0].createSignal();

    const response = await sendRequest(`${url}/signals`, { method: 'GET' });

    assert.deepEqual(response.body.signals, [{ ...signal, isAuthor: false }]);
  });

  test('works for an unregistered device', async () => {
    const { url, devices } = await startApi();
    const signal = await devices[0].createSignal();

    const signals = await createDeviceClient(url).listSignals();

    assert.deepEqual(signals, [{ ...signal, isAuthor: false }]);
  });

  test('returns pages of 20, newest first', async () => {
    const [author] = (await startApi({ environment: HIGH_LIMITS })).devices;
    const signals = await createSignals(author, 21);

    const firstPage = await getPage(author);
    const secondPage = await getPage(author, firstPage.nextCursor);

    assert.deepEqual(firstPage.signals, signals.slice(0, 20));
    assert.deepEqual(secondPage, { signals: [signals[20]], nextCursor: null });
  });

  test('has no cursor after a full last page', async () => {
    const [author] = (await startApi({ environment: HIGH_LIMITS })).devices;
    const signals = await createSignals(author, 20);

    assert.deepEqual(await getPage(author), { signals, nextCursor: null });
  });

  test('neither repeats nor skips a signal when the feed changes between pages', async () => {
    const [author] = (await startApi({ environment: HIGH_LIMITS })).devices;
    const signals = await createSignals(author, 22);
    const { nextCursor } = await getPage(author);

    await createSignals(author, 2);
    await author.deleteSignal(signals[19]);

    assert.deepEqual((await getPage(author, nextCursor)).signals, signals.slice(20));
  });

  for (const cursor of ['abc', '-1', '1.5', '%00', '9'.repeat(19), '1&cursor=2']) {
    test(`rejects the cursor ${cursor}`, async () => {
      const [viewer] = (await startApi()).devices;

      const response = await viewer.sendRequest('GET', `/signals?cursor=${cursor}`);

      assertError(response, 400, 'invalid_request');
    });
  }
});
