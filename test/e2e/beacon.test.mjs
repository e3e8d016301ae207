import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { launchPreview } from '../../dev/browser/launchPreview.mjs';
import { MS_PER_DAY } from '../../dev/timeUnits.mjs';
import { startTestServer } from '../server/startTestServer.mjs';

const LOADED_FEED_TEXT = /^(Everyone is anonymous|All quiet out here)$/;

const openApps = [];
let server;
let preview;

before(async () => {
  server = await startTestServer();
  preview = await launchPreview({ beaconUrl: server.url });
});

afterEach(async () => {
  const apps = openApps.splice(0);
  await Promise.all(apps.map(app => app.close()));
  assert.deepEqual(
    apps.flatMap(app => app.pageErrors),
    [],
  );
});

after(async () => {
  await preview?.close();
  await server?.close();
});

/** Each app has its own storage, so the server sees a new device. */
async function launchApp(fixture) {
  const app = await preview.openApp({ fixture });
  openApps.push(app);
  return app;
}

async function openFeed(app) {
  await app.pressButton('Beacon');
  await app.waitForText(LOADED_FEED_TEXT);
}

async function openFeedAsNewUser() {
  const app = await launchApp('vape-day-12');
  await openFeed(app);
  return app;
}

async function reopenFeed(app) {
  await app.restartApp();
  await openFeed(app);
}

function getSignal(app, text) {
  return app.page.getByRole('listitem').filter({ hasText: text });
}

async function composeSignal(app, text) {
  await app.pressButton('Send a signal');
  await app.pressButton('Agree and continue');
  await app.enterText('Your signal', text);
}

async function postSignal(app, text) {
  await composeSignal(app, text);
  await app.pressButton('Send signal');
  await app.waitForText('Signal sent.');
}

async function postAsNewUser(text) {
  const app = await openFeedAsNewUser();
  await postSignal(app, text);
  return app;
}

/** `verb` is 'Flag', 'Block' or 'Delete'. */
async function confirmOption(app, text, verb) {
  await app.pressElement(getSignal(app, text).getByRole('button', { name: 'Signal options' }));
  await app.pressButton(new RegExp(`^${verb} `));
  await app.pressButton(verb);
  await app.waitForText(/^(Signal flagged|Author blocked|Signal deleted)\./);
}

async function openLockedBeacon() {
  const app = await launchApp('day-0');
  const requestPaths = [];
  await app.page.route('**/beacon/**', route => {
    requestPaths.push(new URL(route.request().url()).pathname);
    return route.continue();
  });
  await app.advanceClock(MS_PER_DAY);
  await app.pressButton('Beacon, locked');
  await app.waitForText('Beacon is warming up');
  return { app, requestPaths };
}

test('sends nothing while locked on day 1', async () => {
  const { requestPaths } = await openLockedBeacon();

  assert.deepEqual(requestPaths, []);
});

test('registers and loads on day 2', async () => {
  const { app, requestPaths } = await openLockedBeacon();

  await app.advanceClock(MS_PER_DAY);
  await app.waitForText(LOADED_FEED_TEXT);

  assert.deepEqual(requestPaths.toSorted(), ['/beacon/devices', '/beacon/signals']);
});

for (const { verb, flagCount, expectedCount } of [
  { verb: 'shows', flagCount: 2, expectedCount: 1 },
  { verb: 'hides', flagCount: 3, expectedCount: 0 },
]) {
  test(`${verb} a signal that ${flagCount} users have flagged`, async () => {
    const text = `Nobody lasts ${flagCount} weeks.`;
    await postAsNewUser(text);

    for (let index = 0; index < flagCount; index += 1) {
      await confirmOption(await openFeedAsNewUser(), text, 'Flag');
    }

    assert.equal(await getSignal(await openFeedAsNewUser(), text).count(), expectedCount);
  });
}

test('shows a new signal as “just now” after the clock has advanced', async () => {
  const text = 'Three days later.';
  const app = await launchApp('day-0');
  await app.advanceClock(3 * MS_PER_DAY);
  await openFeed(app);

  await postSignal(app, text);

  assert.match(await getSignal(app, text).textContent(), /just now/);
});

test('scrolls back to a signal that was posted from the end of the feed', async () => {
  const text = 'Posted from far down.';
  const app = await postAsNewUser('A long day. '.repeat(11).trim());
  await app.page.setViewportSize({ width: 320, height: 320 });
  await app.getByText('That’s every signal for now.').scrollIntoViewIfNeeded();

  await app.pressButton('Send a signal');
  await app.enterText('Your signal', text);
  await app.pressButton('Send signal');
  await app.waitForText('Signal sent.');

  const feed = app.page.getByLabel('Signals', { exact: true });
  assert.equal(await feed.evaluate(element => element.scrollTop), 0);
});

test('shows an author the support of another user', async () => {
  const text = 'Coffee without one today.';
  const author = await postAsNewUser(text);
  const supporter = await openFeedAsNewUser();
  const pendingResponse = supporter.page.waitForResponse('**/support');

  await supporter.pressElement(
    getSignal(supporter, text).getByRole('button', { name: 'Send support' }),
  );
  await pendingResponse;

  await reopenFeed(author);
  assert.equal(await getSignal(author, text).getByLabel('1 pilot sent support').count(), 1);
});

test('omits a blocked author’s signal after a restart', async () => {
  const text = 'This is easy, honestly.';
  await postAsNewUser(text);
  const reader = await openFeedAsNewUser();

  await confirmOption(reader, text, 'Block');

  await reopenFeed(reader);
  assert.equal(await getSignal(reader, text).count(), 0);
});

test('deletes the user’s signal for everyone', async () => {
  const text = 'Sent too soon.';
  const author = await postAsNewUser(text);

  await confirmOption(author, text, 'Delete');

  assert.equal(await getSignal(await openFeedAsNewUser(), text).count(), 0);
});

test('shows the server’s reason for refusing a link', async () => {
  const app = await openFeedAsNewUser();
  await composeSignal(app, 'Read https://example.com');

  await app.pressButton('Send signal');

  assert.match(await app.page.getByRole('alert').textContent(), /link/i);
});

test('posts once when the first response is lost', async () => {
  const text = 'Sent from a tunnel.';
  const app = await openFeedAsNewUser();
  await composeSignal(app, text);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await app.page.route('**/beacon/signals', dropResponse, { times: 1 });
  await app.pressButton('Send signal');
  await app.waitForText(/^Couldn’t reach Beacon/);

  await app.pressButton('Send signal');
  await app.waitForText('Signal sent.');

  await reopenFeed(app);
  assert.equal(await getSignal(app, text).count(), 1);
});
