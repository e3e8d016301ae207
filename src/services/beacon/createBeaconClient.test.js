import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { buildSignal } from '../../../test/factories/signals';
import { createBeaconClient } from './createBeaconClient';

const POST = { day: -3, nicotineType: 'snus', text: 'Ready.', idempotencyKey: 'key-1' };

let server;

/** Starts a loopback server that gives every request one response, or none without `status`. */
async function startServer({ status, headers, body }) {
  const requests = [];
  server = createServer(async (request, response) => {
    const { method, url } = request;
    requests.push({ method, url, headers: request.headers, body: await readText(request) });
    if (status !== undefined) {
      response
        .writeHead(status, headers)
        .end(typeof body === 'object' ? JSON.stringify(body) : body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createBeaconClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });
  return { client, requests };
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

describe('requests', () => {
  test.each([
    ['listSignals', null, 'GET', '/signals'],
    ['listSignals', 'a+b', 'GET', '/signals?cursor=a%2Bb'],
    ['supportSignal', '7', 'POST', '/signals/7/support'],
    ['flagSignal', '7', 'POST', '/signals/7/flag'],
    ['blockAuthor', '7', 'POST', '/signals/7/block'],
    ['deleteSignal', '7', 'DELETE', '/signals/7'],
    ['deleteDevice', undefined, 'DELETE', '/devices/anon'],
  ])('%s(%p) sends %s %s with the bearer', async (methodName, argument, method, url) => {
    const { client, requests } = await startServer({ status: 204 });

    await client[methodName]('anon', argument);

    expect(requests).toMatchObject([{ method, url, headers: { authorization: 'Bearer anon' } }]);
  });

  test('registerDevice sends pushToken and reminderTimes in the body', async () => {
    const { client, requests } = await startServer({ status: 204 });

    await client.registerDevice('anon', { pushToken: null, reminderTimes: [] });

    expect(requests).toMatchObject([
      { url: '/devices', body: '{"pushToken":null,"reminderTimes":[]}' },
    ]);
  });

  test('postSignal sends the idempotency key as a header', async () => {
    const { client, requests } = await startServer({ status: 201, body: buildSignal() });

    await client.postSignal('anon', POST);

    expect(requests[0]).toMatchObject({
      headers: { 'idempotency-key': 'key-1' },
      body: '{"day":-3,"nicotineType":"snus","text":"Ready."}',
    });
  });
});

describe('results', () => {
  test('a valid feed is returned as data', async () => {
    const feed = { signals: [buildSignal()], nextCursor: '41' };
    const { client } = await startServer({ status: 200, body: feed });

    expect(await client.listSignals('anon', null)).toEqual({ ok: true, data: feed });
  });

  test('a 204 is a success', async () => {
    const { client } = await startServer({ status: 204 });

    expect(await client.flagSignal('anon', '7')).toEqual({ ok: true });
  });

  test.each([
    [401, 'device_not_registered', 'notRegistered'],
    [403, 'device_banned', 'banned'],
    [404, 'signal_not_found', 'notFound'],
    [422, 'text_has_link', 'refused'],
  ])('%d %s is "%s" with the server’s message', async (status, code, reason) => {
    const { client } = await startServer({ status, body: { code, message: 'No.' } });

    const result = await client.postSignal('anon', POST);

    expect(result).toEqual({ ok: false, reason, message: 'No.', retryAfterMs: null });
  });

  test.each([
    [{ 'Retry-After': '90' }, 90_000],
    [{}, null],
  ])('a 429 with the headers %j has retryAfterMs %p', async (headers, retryAfterMs) => {
    const { client } = await startServer({ status: 429, headers });

    expect(await client.postSignal('anon', POST)).toMatchObject({
      reason: 'rateLimited',
      retryAfterMs,
    });
  });
});

describe('the reason is "unreachable"', () => {
  test.each(['listSignals', 'flagSignal'])('when a captive portal answers %s', async methodName => {
    const { client } = await startServer({ status: 200, body: '<html>Sign in</html>' });

    expect((await client[methodName]('anon', '7')).reason).toBe('unreachable');
  });

  test.each([
    ['a 503', { status: 503, body: { code: 'unavailable', message: 'Later.' } }],
    ['a proxy’s 403', { status: 403, body: '<html>Forbidden</html>' }],
    ['a malformed signal', { status: 200, body: { signals: [{ id: '7' }], nextCursor: null } }],
  ])('after %s', async (description, response) => {
    const { client } = await startServer(response);

    expect((await client.listSignals('anon', null)).reason).toBe('unreachable');
  });

  test('when the connection drops', async () => {
    const { client } = await startServer({});
    server.on('request', request => request.on('end', () => server.closeAllConnections()));

    expect((await client.listSignals('anon', null)).reason).toBe('unreachable');
  });

  test('when baseUrl is null', async () => {
    const client = createBeaconClient({ baseUrl: null });

    expect(
      (await client.registerDevice('anon', { pushToken: null, reminderTimes: [] })).reason,
    ).toBe('unreachable');
  });
});

test.each([
  { elapsedMs: 9999, expectedReasons: [] },
  { elapsedMs: 10_000, expectedReasons: ['unreachable'] },
])(
  'a call without a response has the failures $expectedReasons after $elapsedMs ms',
  async ({ elapsedMs, expectedReasons }) => {
    const { client } = await startServer({});
    const reasons = [];
    client.listSignals('anon', null).then(result => reasons.push(result.reason));
    await once(server, 'request');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(reasons).toEqual(expectedReasons);
  },
);
