import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOW } from '../../test/factories/now.mjs';
import { assertError } from '../../test/server/assertError.mjs';
import { describeEachRepository } from '../../test/server/describeEachRepository.mjs';

const KEY_HEADER = { 'idempotency-key': 'draft-1' };

describeEachRepository('POST /signals', startApi => {
  test('returns the signal with trimmed text', async () => {
    const [author] = (await startApi()).devices;

    const response = await author.postSignal({ day: -2, nicotineType: 'snus', text: ' Ready. ' });

    assert.equal(response.status, 201);
    assert.deepEqual(response.body, {
      id: String(response.body.id),
      day: -2,
      nicotineType: 'snus',
      text: 'Ready.',
      supportCount: 0,
      createdAt: NOW,
      isAuthor: true,
      hasViewerSupported: false,
    });
  });

  test('stores 140 code points outside the Basic Multilingual Plane', async () => {
    const [author] = (await startApi()).devices;

    await author.postSignal({ text: '🚀'.repeat(140) });

    assert.equal((await author.listSignals())[0].text, '🚀'.repeat(140));
  });

  test('ignores fields that only the server sets', async () => {
    const [author] = (await startApi()).devices;

    const signal = await author.createSignal({ supportCount: 99 });

    assert.equal(signal.supportCount, 0);
  });

  test('returns the original signal for a repeated Idempotency-Key', async () => {
    const [author] = (await startApi()).devices;
    const original = await author.postSignal({ text: 'First' }, KEY_HEADER);

    const retry = await author.postSignal({ text: 'Second' }, KEY_HEADER);

    assert.deepEqual([retry.status, retry.body], [201, original.body]);
    assert.deepEqual(await author.listSignals(), [original.body]);
  });

  test('answers a retry after the post limit is reached', async () => {
    const [author] = (await startApi({ environment: { POSTS_PER_HOUR: '1' } })).devices;
    await author.postSignal({}, KEY_HEADER);

    assert.equal((await author.postSignal({}, KEY_HEADER)).status, 201);
  });

  test('scopes an Idempotency-Key to its device', async () => {
    const [author, otherAuthor] = (await startApi()).devices;
    await author.postSignal({ text: 'First' }, KEY_HEADER);

    const response = await otherAuthor.postSignal({ text: 'Second' }, KEY_HEADER);

    assert.equal(response.body.text, 'Second');
  });

  for (const [field, value] of [
    ['day', '3'],
    ['day', 1.5],
    ['day', 1e12],
    ['day', undefined],
    ['nicotineType', 'cigar'],
    ['text', 140],
    ['text', null],
  ]) {
    test(`rejects ${field} = ${JSON.stringify(value)} and names the field`, async () => {
      const [author] = (await startApi()).devices;

      const response = await author.postSignal({ [field]: value });

      assertError(response, 400, 'invalid_request');
      assert.match(response.body.message, new RegExp(field));
    });
  }

  for (const [description, text, expectedCode] of [
    ['blank text', '  ', 'text_empty'],
    ['141 code points', 'a'.repeat(141), 'text_too_long'],
    ['a NUL character', 'a\0b', 'text_has_invalid_characters'],
    ['a lone surrogate', 'a\uD83Db', 'text_has_invalid_characters'],
    ['a link', 'See example.com', 'text_has_link'],
  ]) {
    test(`refuses ${description}`, async () => {
      const [author] = (await startApi()).devices;

      assertError(await author.postSignal({ text }), 422, expectedCode);
      assert.deepEqual(await author.listSignals(), []);
    });
  }
});
