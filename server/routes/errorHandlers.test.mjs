import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../../test/server/assertError.mjs';
import { DRAFT } from '../../test/server/createDeviceClient.mjs';
import { describeEachRepository } from '../../test/server/describeEachRepository.mjs';

const INVALID_REQUESTS = [
  ['malformed JSON', { rawBody: '{"text":' }, 400, 'invalid_request'],
  ['a null body', { rawBody: 'null' }, 400, 'invalid_request'],
  ['a missing body', { body: undefined }, 400, 'invalid_request'],
  ['a long key', { headers: { 'idempotency-key': 'k'.repeat(129) } }, 400, 'invalid_request'],
  ['a bearer that is no UUID', { headers: { authorization: 'Bearer abc' } }, 401, 'unauthorized'],
  ['an oversized body', { body: { text: 'a'.repeat(5000) } }, 413, 'invalid_request'],
  ['plain text', { headers: { 'content-type': 'text/plain' } }, 415, 'unsupported_media_type'],
];

describeEachRepository('error responses', startApi => {
  for (const [description, options, expectedStatus, expectedCode] of INVALID_REQUESTS) {
    test(`${description} gets ${expectedStatus}`, async () => {
      const [device] = (await startApi()).devices;

      const response = await device.sendRequest('POST', '/signals', { body: DRAFT, ...options });

      assertError(response, expectedStatus, expectedCode);
    });
  }

  for (const [description, path] of [
    ['an unknown path', '/unknown'],
    ['invalid percent-encoding', '/signals/%E0%A4%A'],
    ['an oversized path parameter', `/signals/${'1'.repeat(200)}`],
  ]) {
    test(`${description} gets 404`, async () => {
      const [device] = (await startApi()).devices;

      assertError(await device.sendRequest('DELETE', path), 404, 'route_not_found');
    });
  }

  test('an unexpected error does not reach the client', async context => {
    const { repository, devices } = await startApi();
    context.mock.method(repository, 'listVisibleSignals', () => {
      throw new Error('internal detail');
    });

    const response = await devices[0].sendRequest('GET', '/signals');

    assertError(response, 500, 'internal_error');
    assert.doesNotMatch(response.body.message, /internal detail/);
  });
});
