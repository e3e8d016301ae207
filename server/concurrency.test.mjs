import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { createDeviceClient } from '../test/server/createDeviceClient.mjs';
import { createTestDatabase } from '../test/server/createTestDatabase.mjs';
import { startInstance } from '../test/server/startTestServer.mjs';

const REQUESTS_PER_CLIENT = 5;

function sendConcurrently(clients, sendRequest) {
  return Promise.all(
    clients.flatMap(client =>
      Array.from({ length: REQUESTS_PER_CLIENT }, () => sendRequest(client)),
    ),
  );
}

function countByStatus(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

describe('two instances that start together on one empty database', () => {
  let database;
  let instances = [];

  before(async () => {
    database = await createTestDatabase();
    instances = await Promise.all([startInstance(database.url), startInstance(database.url)]);
  });
  after(async () => {
    await Promise.all(instances.map(instance => instance.close()));
    await database?.drop();
  });

  /** Registers `deviceCount` devices and returns two clients for each, one per instance. */
  async function createClients(deviceCount) {
    const clients = [];
    for (let index = 0; index < deviceCount; index += 1) {
      const client = createDeviceClient(instances[0].url);
      await client.registerDevice();
      clients.push(client, createDeviceClient(instances[1].url, client.anonId));
    }
    return clients;
  }

  async function createSignal() {
    const [author] = await createClients(1);
    return author.createSignal();
  }

  async function readSignalRow({ id }) {
    return (await database.query('SELECT * FROM signals WHERE id = $1', [id])).rows[0];
  }

  test('apply each migration once', async () => {
    const { rows } = await database.query('SELECT DISTINCT count(*) FROM migrations GROUP BY name');

    assert.deepEqual(rows, [{ count: '1' }]);
  });

  test('count concurrent supports once per device', async () => {
    const signal = await createSignal();
    const clients = await createClients(6);

    const responses = await sendConcurrently(clients, client => client.supportSignal(signal));

    assert.deepEqual(countByStatus(responses), { 204: 60 });
    assert.equal((await readSignalRow(signal)).support_count, 6);
  });

  test('count concurrent flags once per device', async () => {
    const signal = await createSignal();

    await sendConcurrently(await createClients(2), client => client.flagSignal(signal));

    const row = await readSignalRow(signal);
    assert.deepEqual([row.flag_count, row.status], [2, 'visible']);
  });

  test('hide a signal at exactly the third concurrent flag', async () => {
    const signal = await createSignal();

    await sendConcurrently(await createClients(5), client => client.flagSignal(signal));

    const row = await readSignalRow(signal);
    assert.deepEqual([row.flag_count, row.status], [3, 'hidden']);
  });

  test('create one signal for concurrent retries of a post', async () => {
    const responses = await sendConcurrently(await createClients(1), client =>
      client.postSignal({}, { 'idempotency-key': 'draft-1' }),
    );

    assert.deepEqual(countByStatus(responses), { 201: 10 });
    assert.equal(new Set(responses.map(response => response.body.id)).size, 1);
  });

  test('share the post limit', async () => {
    const responses = await sendConcurrently(await createClients(1), client => client.postSignal());

    assert.deepEqual(countByStatus(responses), { 201: 5, 429: 5 });
  });

  test('delete devices that supported each other without a deadlock', async () => {
    const remainingSignal = await createSignal();
    const clients = await createClients(4);
    const signals = await Promise.all(clients.map(client => client.createSignal()));
    for (const signal of [remainingSignal, ...signals]) {
      await Promise.all(clients.map(client => client.supportSignal(signal)));
    }

    const responses = await Promise.all(clients.map(client => client.deleteDevice()));

    assert.deepEqual(countByStatus(responses), { 204: 8 });
    assert.equal((await readSignalRow(remainingSignal)).support_count, 0);
  });
});
