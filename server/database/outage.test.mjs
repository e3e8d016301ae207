import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { assertError } from '../../test/server/assertError.mjs';
import { registerDevices } from '../../test/server/createDeviceClient.mjs';
import { createTestDatabase } from '../../test/server/createTestDatabase.mjs';
import { startDatabaseProxy } from '../../test/server/startDatabaseProxy.mjs';
import { startInstance } from '../../test/server/startTestServer.mjs';

describe('a database outage', () => {
  let database;
  let proxy;
  let instance;
  let device;

  before(async () => {
    database = await createTestDatabase();
  });
  beforeEach(async () => {
    proxy = await startDatabaseProxy(database.url);
    instance = await startInstance(proxy.url, { DATABASE_POOL_SIZE: '1' });
    [device] = await registerDevices(instance.url, 1);
  });
  afterEach(async () => {
    await instance?.close();
    await proxy?.close();
  });
  after(() => database?.drop());

  for (const path of ['/signals', '/health']) {
    test(`makes GET ${path} answer 503`, async () => {
      proxy.setMode('disconnect');

      assertError(await device.sendRequest('GET', path), 503, 'service_unavailable');
    });
  }

  for (const mode of ['disconnect', 'discard']) {
    test(`fails a write while the proxy mode is ${mode}`, async () => {
      proxy.setMode(mode);

      assertError(await device.postSignal(), 503, 'service_unavailable');
    });

    test(`accepts a write once the proxy mode is no longer ${mode}`, async () => {
      proxy.setMode(mode);
      await device.postSignal();

      proxy.setMode('forward');

      assert.equal((await device.postSignal()).status, 201);
    });
  }

  test('that closes idle connections and refuses new ones needs no restart', async () => {
    proxy.setMode('disconnect');
    proxy.destroyConnections();
    await device.sendRequest('GET', '/health');

    proxy.setMode('forward');

    const response = await device.sendRequest('GET', '/health');
    assert.deepEqual([response.status, response.body], [200, { status: 'ok' }]);
  });
});
