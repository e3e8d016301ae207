import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../../test/server/assertError.mjs';
import { createDeviceClient, sendRequest } from '../../test/server/createDeviceClient.mjs';
import { describeEachRepository } from '../../test/server/describeEachRepository.mjs';

const ANON_ID = '3f2c1a9e-7b4d-4c6a-9e1f-5a8b7c6d5e4f';

describeEachRepository('POST /devices', startApi => {
  for (const [description, body] of [
    ['no body', undefined],
    ['a null pushToken', { pushToken: null, reminderTimes: [] }],
    ['a pushToken and reminderTimes', { pushToken: 'token', reminderTimes: ['09:00', '21:30'] }],
    ['an anonId equal to the bearer', { anonId: ANON_ID }],
  ]) {
    test(`registers a device with ${description}`, async () => {
      const device = createDeviceClient((await startApi()).url, ANON_ID);

      const response = await device.sendRequest('POST', '/devices', { body });

      assert.equal(response.status, 204);
      assert.equal((await device.postSignal()).status, 201);
    });
  }

  test('keeps the signals of a device that registers again', async () => {
    const [author] = (await startApi()).devices;
    const signal = await author.createSignal();

    const response = await author.registerDevice();

    assert.equal(response.status, 204);
    assert.deepEqual(await author.listSignals(), [signal]);
  });

  test('rejects an anonId that differs from the bearer', async () => {
    const [device] = (await startApi()).devices;

    assertError(await device.registerDevice({ anonId: ANON_ID }), 403, 'device_mismatch');
  });

  for (const body of [
    [],
    { pushToken: 7 },
    { pushToken: 'a\0b' },
    { reminderTimes: '09:00' },
    { reminderTimes: ['\0'] },
  ]) {
    test(`rejects the body ${JSON.stringify(body)}`, async () => {
      const [device] = (await startApi()).devices;

      assertError(await device.registerDevice(body), 400, 'invalid_request');
    });
  }
});

describeEachRepository('DELETE /devices/:anonId', startApi => {
  test('requires a bearer', async () => {
    const { url } = await startApi();

    const response = await sendRequest(`${url}/devices/${ANON_ID}`, { method: 'DELETE' });

    assertError(response, 401, 'unauthorized');
  });

  test('rejects the bearer of another device', async () => {
    const [device, otherDevice] = (await startApi()).devices;

    const response = await device.sendRequest('DELETE', `/devices/${otherDevice.anonId}`);

    assertError(response, 403, 'device_mismatch');
  });

  test('is repeatable', async () => {
    const [device] = (await startApi()).devices;

    assert.equal((await device.deleteDevice()).status, 204);
    assert.equal((await device.deleteDevice()).status, 204);
  });

  test('ends the registration', async () => {
    const [device] = (await startApi()).devices;

    await device.deleteDevice();

    assertError(await device.postSignal(), 401, 'device_not_registered');
  });

  test('deletes only the signals of that device', async () => {
    const [author, viewer] = (await startApi()).devices;
    await author.createSignal();
    const remainingSignal = await viewer.createSignal();

    await author.deleteDevice();

    assert.deepEqual(await viewer.listSignals(), [remainingSignal]);
  });

  test('does not unhide a signal that the device flagged', async () => {
    const [author, ...viewers] = (await startApi()).devices;
    const signal = await author.createSignal();
    await Promise.all(viewers.map(viewer => viewer.flagSignal(signal)));

    await viewers[0].deleteDevice();

    assert.deepEqual(await author.listSignals(), []);
  });
});

describeEachRepository('registering again after deletion', startApi => {
  async function deleteAndRegister(device) {
    await device.deleteDevice();
    await device.registerDevice();
  }

  test('does not add flags', async () => {
    const [author, viewer] = (await startApi()).devices;
    const signal = await author.createSignal();

    for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
      await viewer.flagSignal(signal);
      await deleteAndRegister(viewer);
    }

    assert.deepEqual(await author.listSignals(), [signal]);
  });

  test('does not add supports', async () => {
    const [author, viewer] = (await startApi()).devices;
    const signal = await author.createSignal();
    await viewer.supportSignal(signal);

    await deleteAndRegister(viewer);
    await viewer.supportSignal(signal);

    assert.deepEqual(await author.listSignals(), [{ ...signal, supportCount: 1 }]);
  });

  test('does not reset the post limit', async () => {
    const [author] = (await startApi({ environment: { POSTS_PER_HOUR: '1' } })).devices;
    await author.createSignal();

    await deleteAndRegister(author);

    assertError(await author.postSignal(), 429, 'rate_limited');
  });

  test('does not unblock the device for others', async () => {
    const [author, viewer] = (await startApi()).devices;
    await viewer.blockAuthor(await author.createSignal());

    await deleteAndRegister(author);
    await author.createSignal();

    assert.deepEqual(await viewer.listSignals(), []);
  });
});
