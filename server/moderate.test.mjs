import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';

import { HIGH_LIMITS } from '../dev/beacon/highLimits.mjs';
import { assertError } from '../test/server/assertError.mjs';
import { registerDevices } from '../test/server/createDeviceClient.mjs';
import { spawnServerScript } from '../test/server/spawnServerScript.mjs';
import { startTestServer } from '../test/server/startTestServer.mjs';

describe('the operator command, given a hidden signal', () => {
  let server;
  let author;
  let viewers;
  let signal;

  function runCommand(...commandArguments) {
    const environment = { DATABASE_URL: server.database.url };
    return spawnServerScript('moderate.mjs', { commandArguments, environment }).waitForExit();
  }

  function flagFromDevices(devices) {
    return Promise.all(devices.map(device => device.flagSignal(signal)));
  }

  before(async () => {
    server = await startTestServer(HIGH_LIMITS);
  });
  beforeEach(async () => {
    await server.database.query('DELETE FROM devices');
    [author, ...viewers] = await registerDevices(server.url, 4);
    signal = await author.createSignal({ text: 'Three flags' });
    await flagFromDevices(viewers);
  });
  after(() => server?.close());

  test('list prints only flagged signals, most flagged first', async () => {
    await author.createSignal({ text: 'No flags' });
    await viewers[0].flagSignal(await author.createSignal({ text: 'One flag' }));

    const { stdout } = await runCommand('list');

    assert.match(
      stdout,
      /^\d+\thidden\tflags=3\t\S+Z\tThree flags\n\d+\tvisible\tflags=1\t\S+Z\tOne flag\n$/,
    );
  });

  test('restore returns the signal to the feed', async () => {
    const { stdout } = await runCommand('restore', signal.id);

    assert.equal(stdout, `Restored signal ${signal.id}\n`);
    assert.deepEqual(await author.listSignals(), [signal]);
  });

  test('earlier flags and their devices do not count against a restored signal', async () => {
    await runCommand('restore', signal.id);

    await flagFromDevices([...viewers, ...(await registerDevices(server.url, 2))]);

    assert.deepEqual(await author.listSignals(), [signal]);
  });

  test('three new devices hide a restored signal again', async () => {
    await runCommand('restore', signal.id);

    await flagFromDevices(await registerDevices(server.url, 3));

    assert.deepEqual(await author.listSignals(), []);
  });

  test('remove takes the signal off the list and keeps it out of the feed', async () => {
    await runCommand('remove', signal.id);

    assert.equal((await runCommand('list')).stdout, 'No flagged signals\n');
    assert.deepEqual(await author.listSignals(), []);
  });

  test('ban removes the other signals of that author only', async () => {
    await author.createSignal();
    const remainingSignal = await viewers[0].createSignal();

    await runCommand('ban', signal.id);

    assert.deepEqual(await viewers[0].listSignals(), [remainingSignal]);
  });

  test('a banned author cannot post, support or flag', async () => {
    const otherSignal = await viewers[0].createSignal();

    await runCommand('ban', signal.id);

    assertError(await author.postSignal(), 403, 'device_banned');
    assertError(await author.supportSignal(otherSignal), 403, 'device_banned');
    assertError(await author.flagSignal(otherSignal), 403, 'device_banned');
  });

  test('a ban persists when the device is deleted and registered again', async () => {
    await runCommand('ban', signal.id);

    await author.deleteDevice();
    await author.registerDevice();

    assertError(await author.postSignal(), 403, 'device_banned');
  });

  for (const commandName of ['restore', 'ban']) {
    test(`${commandName} fails for an unknown ID`, async () => {
      const { exitCode, stderr } = await runCommand(commandName, '999999');

      assert.deepEqual([exitCode, stderr], [1, 'No signal has the ID 999999\n']);
    });
  }

  test('an unknown command prints the usage', async () => {
    const { exitCode, stderr } = await runCommand('purge');

    assert.equal(exitCode, 1);
    assert.match(stderr, /^Usage:/);
  });
});
