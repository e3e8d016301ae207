import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../../test/server/assertError.mjs';
import { createDeviceClient } from '../../test/server/createDeviceClient.mjs';
import { describeEachRepository } from '../../test/server/describeEachRepository.mjs';

async function flagInOrder(signal, devices) {
  for (const device of devices) {
    assert.equal((await device.flagSignal(signal)).status, 204);
  }
}

describeEachRepository('signal actions', startApi => {
  async function startWithSignal() {
    const { url, devices } = await startApi();
    const [author, ...viewers] = devices;
    return { url, author, viewers, viewer: viewers[0], signal: await author.createSignal() };
  }

  test('a support counts once per device', async () => {
    const { author, viewers, signal } = await startWithSignal();

    for (const viewer of [viewers[0], viewers[0], viewers[1]]) {
      assert.equal((await viewer.supportSignal(signal)).status, 204);
    }

    assert.equal((await author.listSignals())[0].supportCount, 2);
  });

  test('hasViewerSupported is true only for the supporter', async () => {
    const { viewers, signal } = await startWithSignal();

    await viewers[0].supportSignal(signal);

    assert.equal((await viewers[0].listSignals())[0].hasViewerSupported, true);
    assert.equal((await viewers[1].listSignals())[0].hasViewerSupported, false);
  });

  test('flags from A, A, A leave a signal visible', async () => {
    const { viewer, signal } = await startWithSignal();

    await flagInOrder(signal, [viewer, viewer, viewer]);

    assert.equal((await viewer.listSignals()).length, 1);
  });

  test('flags from A, B, B, C hide a signal', async () => {
    const { author, viewers, signal } = await startWithSignal();

    await flagInOrder(signal, [viewers[0], viewers[1], viewers[1], viewers[2]]);

    assert.deepEqual(await author.listSignals(), []);
  });

  test('a block excludes the earlier and later signals of that author only', async () => {
    const { author, viewer, signal } = await startWithSignal();
    const ownSignal = await viewer.createSignal();

    await viewer.blockAuthor(signal);
    await author.createSignal();

    assert.deepEqual(await viewer.listSignals(), [ownSignal]);
  });

  test('a block does not affect other devices', async () => {
    const { viewers, signal } = await startWithSignal();

    await viewers[0].blockAuthor(signal);

    assert.equal((await viewers[1].listSignals()).length, 1);
  });

  test('a block is repeatable', async () => {
    const { viewer, signal } = await startWithSignal();

    assert.equal((await viewer.blockAuthor(signal)).status, 204);
    assert.equal((await viewer.blockAuthor(signal)).status, 204);
  });

  test('an author deletes a signal that has a support and a flag', async () => {
    const { author, viewer, signal } = await startWithSignal();
    await viewer.supportSignal(signal);
    await viewer.flagSignal(signal);

    const response = await author.deleteSignal(signal);

    assert.equal(response.status, 204);
    assert.deepEqual(await viewer.listSignals(), []);
  });

  test('an author deletes a signal that flags have hidden', async () => {
    const { author, viewers, signal } = await startWithSignal();
    await flagInOrder(signal, viewers);

    assert.equal((await author.deleteSignal(signal)).status, 204);
  });

  test('another device cannot delete a signal', async () => {
    const { author, viewer, signal } = await startWithSignal();

    assertError(await viewer.deleteSignal(signal), 403, 'not_signal_author');
    assert.deepEqual(await author.listSignals(), [signal]);
  });

  for (const action of ['supportSignal', 'flagSignal', 'blockAuthor']) {
    test(`${action} rejects the author`, async () => {
      const { author, signal } = await startWithSignal();

      assertError(await author[action](signal), 403, 'own_signal');
    });
  }

  for (const action of ['supportSignal', 'flagSignal', 'blockAuthor', 'deleteSignal']) {
    test(`${action} rejects an unregistered device`, async () => {
      const { url, signal } = await startWithSignal();

      assertError(await createDeviceClient(url)[action](signal), 401, 'device_not_registered');
    });

    test(`${action} does not find a hidden signal`, async () => {
      const { viewer, viewers, signal } = await startWithSignal();
      await flagInOrder(signal, viewers);

      assertError(await viewer[action](signal), 404, 'signal_not_found');
    });
  }

  for (const id of ['999999', 'abc', '0', '%00', '9'.repeat(19)]) {
    test(`the ID ${id} is not found`, async () => {
      const { viewer } = await startWithSignal();

      assertError(await viewer.supportSignal({ id }), 404, 'signal_not_found');
    });
  }

  for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
    test(`a POST without a body may declare ${contentType}`, async () => {
      const { viewer, signal } = await startWithSignal();

      const response = await viewer.sendRequest('POST', `/signals/${signal.id}/support`, {
        headers: { 'content-type': contentType },
      });

      assert.equal(response.status, 204);
    });
  }
});
