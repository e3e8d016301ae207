import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../dev/timeUnits.mjs';
import { assertError } from '../../test/server/assertError.mjs';
import { createDeviceClient } from '../../test/server/createDeviceClient.mjs';
import { describeEachRepository } from '../../test/server/describeEachRepository.mjs';
import { deleteExpiredRateEvents } from './rateLimits.mjs';

const ONE_REGISTRATION = { deviceCount: 0, environment: { REGISTRATIONS_PER_HOUR: '1' } };

function registerForwardedDevice(url, clientAddress) {
  return createDeviceClient(url).sendRequest('POST', '/devices', {
    headers: { 'x-forwarded-for': clientAddress },
  });
}

describeEachRepository('rate limits', startApi => {
  test('the sixth post in an hour must wait until the first is an hour old', async () => {
    const { devices, advanceClock } = await startApi();
    for (let postCount = 0; postCount < 5; postCount += 1) {
      assert.equal((await devices[0].postSignal()).status, 201);
      advanceClock(10 * MS_PER_MINUTE);
    }

    const response = await devices[0].postSignal();

    assertError(response, 429, 'rate_limited');
    assert.equal(response.headers.get('retry-after'), '600');
  });

  test('Retry-After rounds a fraction of a second up', async () => {
    const { devices, advanceClock } = await startApi({ environment: { POSTS_PER_HOUR: '1' } });
    await devices[0].postSignal();
    advanceClock(MS_PER_HOUR - 1);

    const { headers } = await devices[0].postSignal();

    assert.equal(headers.get('retry-after'), '1');
  });

  test('a post succeeds after Retry-After', async () => {
    const { devices, advanceClock } = await startApi({ environment: { POSTS_PER_HOUR: '1' } });
    await devices[0].postSignal();
    const { headers } = await devices[0].postSignal();

    advanceClock(Number(headers.get('retry-after')) * MS_PER_SECOND);

    assert.equal((await devices[0].postSignal()).status, 201);
  });

  test('each device has its own post limit', async () => {
    const { devices } = await startApi({ environment: { POSTS_PER_HOUR: '1' } });

    await devices[0].postSignal();

    assert.equal((await devices[1].postSignal()).status, 201);
  });

  test('refused text does not count as a post', async () => {
    const [author] = (await startApi({ environment: { POSTS_PER_HOUR: '1' } })).devices;

    await author.postSignal({ text: 'See example.com' });

    assert.equal((await author.postSignal()).status, 201);
  });

  test('a deleted signal still counts as a post', async () => {
    const [author] = (await startApi({ environment: { POSTS_PER_HOUR: '1' } })).devices;

    await author.deleteSignal(await author.createSignal());

    assertError(await author.postSignal(), 429, 'rate_limited');
  });

  test('flags are limited', async () => {
    const [author, viewer] = (await startApi({ environment: { FLAGS_PER_HOUR: '1' } })).devices;
    await viewer.flagSignal(await author.createSignal());

    const response = await viewer.flagSignal(await author.createSignal());

    assertError(response, 429, 'rate_limited');
  });

  test('the 61st registration from one address is limited', async () => {
    const { url } = await startApi({ deviceCount: 60 });

    const response = await createDeviceClient(url).registerDevice();

    assertError(response, 429, 'rate_limited');
    assert.ok(Number(response.headers.get('retry-after')) > 3000);
  });

  test('X-Forwarded-For is ignored by default', async () => {
    const { url } = await startApi(ONE_REGISTRATION);

    await registerForwardedDevice(url, '192.0.2.1');

    assert.equal((await registerForwardedDevice(url, '192.0.2.2')).status, 429);
  });

  test('X-Forwarded-For from a trusted proxy gives the address', async () => {
    const { url } = await startApi({ ...ONE_REGISTRATION, trustedProxies: '127.0.0.1' });

    await registerForwardedDevice(url, '192.0.2.1');

    assert.equal((await registerForwardedDevice(url, '192.0.2.2')).status, 204);
  });

  test('cleanup deletes only the events older than an hour', async () => {
    const { repository } = await startApi();
    const event = { deviceHash: 'hash', action: 'post' };
    await repository.insertRateEvent({ ...event, createdAt: 1000 });
    await repository.insertRateEvent({ ...event, createdAt: 3000 });

    await deleteExpiredRateEvents(repository, MS_PER_HOUR + 2000);

    assert.deepEqual(await repository.listRateEvents({ ...event, after: 0 }), [3000]);
  });
});
