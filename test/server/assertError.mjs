import assert from 'node:assert/strict';

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual([response.status, response.body.code], [expectedStatus, expectedCode]);
  assert.deepEqual(Object.keys(response.body), ['code', 'message']);
}
