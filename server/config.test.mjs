import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readConfig } from './config.mjs';

const DATABASE_URL = 'postgresql:///beacon';

test('applies the documented defaults', () => {
  assert.deepEqual(readConfig({ DATABASE_URL }), {
    databaseUrl: DATABASE_URL,
    databasePoolSize: 10,
    host: '127.0.0.1',
    port: 8080,
    logLevel: 'info',
    trustedProxies: false,
    limits: { postsPerHour: 5, flagsPerHour: 20, registrationsPerHour: 60, bodyBytes: 4096 },
  });
});

for (const value of ['five', '0', '-1', '2.5']) {
  test(`rejects POSTS_PER_HOUR=${value}`, () => {
    assert.throws(() => readConfig({ DATABASE_URL, POSTS_PER_HOUR: value }), {
      message: `POSTS_PER_HOUR must be an integer of at least 1, received "${value}"`,
    });
  });
}

test('reads TRUSTED_PROXIES as a list', () => {
  const config = readConfig({ DATABASE_URL, TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

  assert.deepEqual(config.trustedProxies, ['127.0.0.0/8', '::1']);
});

test('rejects a hop count as TRUSTED_PROXIES', () => {
  assert.throws(() => readConfig({ DATABASE_URL, TRUSTED_PROXIES: '1' }), /TRUSTED_PROXIES must/);
});

test('rejects a DATABASE_URL without the postgresql scheme', () => {
  assert.throws(() => readConfig({ DATABASE_URL: 'beacon' }), /DATABASE_URL is required/);
});
