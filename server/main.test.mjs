import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, test } from 'node:test';

import { registerDevices } from '../test/server/createDeviceClient.mjs';
import { createTestDatabase } from '../test/server/createTestDatabase.mjs';
import { spawnServerScript } from '../test/server/spawnServerScript.mjs';

function spawnServer(databaseUrl) {
  return spawnServerScript('main.mjs', {
    environment: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
  });
}

test('exits with a message that names a missing DATABASE_URL', async () => {
  const { exitCode, stderr } = await spawnServer('').waitForExit();

  assert.equal(exitCode, 1);
  assert.match(stderr, /^DATABASE_URL is required/);
});

describe('the server process', () => {
  let database;

  before(async () => {
    database = await createTestDatabase();
  });
  after(() => database?.drop());

  async function startProcess(context) {
    const server = spawnServer(database.url);
    context.after(server.terminate);
    const [, url] = await server.waitForOutput(/listening at (http[^"]+)"/);
    const [device] = await registerDevices(url, 1);
    return { server, url, device };
  }

  test('logs a request as JSON with its route and status code', async context => {
    const { server } = await startProcess(context);

    const [line] = await server.waitForOutput(/^.*request completed.*\n/m);

    const { req, res } = JSON.parse(line);
    assert.deepEqual([req, res], [{ method: 'POST', route: '/devices' }, { statusCode: 204 }]);
  });

  test('keeps the anonId out of logs and responses', async context => {
    const { server, device } = await startProcess(context);
    const { anonId } = device;

    const responses = [
      await device.postSignal(),
      await device.postSignal({ nicotineType: anonId }),
      await device.sendRequest('POST', '/devices', { rawBody: `{"anonId":${anonId}` }),
      await device.sendRequest('GET', '/signals'),
      await device.sendRequest('GET', `/signals?cursor=${anonId}`),
      await device.sendRequest('GET', `/devices/${anonId}`),
      await device.sendRequest('DELETE', `/devices/${anonId}%E0%A`),
      await device.sendRequest('DELETE', `/devices/${anonId.repeat(4)}`),
      await device.deleteDevice(),
    ];
    const output = await server.terminate();

    assert.doesNotMatch(JSON.stringify([output, responses]), new RegExp(anonId));
  });

  test('does not store the anonId', async context => {
    const { device } = await startProcess(context);
    await device.createSignal();

    const { rows } = await database.query(
      "SELECT schema_to_xml('public', true, false, '') AS dump",
    );

    assert.match(rows[0].dump, /One craving at a time/);
    assert.doesNotMatch(rows[0].dump, new RegExp(device.anonId));
  });

  test('finishes a request in progress after SIGTERM', async context => {
    const { server, url, device } = await startProcess(context);
    const request = http.request(`${url}/devices`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${device.anonId}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');

    server.terminate();
    await server.waitForOutput(/shutting down/);
    const [response] = await once(request.end('{}'), 'response');

    const { exitCode, stderr } = await server.waitForExit();
    assert.deepEqual([response.statusCode, response.headers.connection], [204, 'close']);
    assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: '' });
  });
});
