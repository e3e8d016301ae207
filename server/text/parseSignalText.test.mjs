import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { parseSignalText } from './parseSignalText.mjs';

/** The texts in these files are model-written and model-labelled. */
function readTexts(fileName) {
  return JSON.parse(readFileSync(new URL(`../../test/server/${fileName}`, import.meta.url)));
}

for (const text of readTexts('acceptedSignalTexts.json')) {
  test(`accepts ${JSON.stringify(text)}`, () => {
    assert.equal(parseSignalText(text), text);
  });
}

for (const [code, texts] of Object.entries(readTexts('refusedSignalTexts.json'))) {
  for (const text of texts) {
    test(`throws ${code} for ${JSON.stringify(text.slice(0, 40))}`, () => {
      assert.throws(() => parseSignalText(text), { code, statusCode: 422 });
    });
  }
}

test('throws text_too_long for 141 code points', () => {
  assert.throws(() => parseSignalText('🚀'.repeat(141)), {
    code: 'text_too_long',
    statusCode: 422,
  });
});

test('replaces each run of whitespace with one space', () => {
  assert.equal(parseSignalText(' Day 3.\r\n\n\tStill here. '), 'Day 3. Still here.');
});

test('removes invisible characters and direction overrides', () => {
  assert.equal(parseSignalText('\uFEFFDay\u200B \u202E3\uFFFC'), 'Day 3');
});
