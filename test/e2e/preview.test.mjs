import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { launchPreview } from '../../dev/browser/launchPreview.mjs';

const preview = await launchPreview();

after(() => preview.close());

async function openOfflineAppWithoutNotifications() {
  const app = await preview.openApp({ fixture: 'day-0' });
  await app.setOnline(false);
  await app.setNotificationPermission('denied');
  return app;
}

function readServiceStatuses({ page }) {
  return page.evaluate(async () => {
    const { billing, pushGateway } = window.previewControls.services;
    return {
      entitlement: (await billing.getEntitlement()).status,
      permission: await pushGateway.getPermissionStatus(),
    };
  });
}

test('keeps the connection and the notification permission across a reload', async () => {
  const app = await openOfflineAppWithoutNotifications();

  await app.restartApp();

  assert.deepEqual(await readServiceStatuses(app), {
    entitlement: 'unknown',
    permission: 'denied',
  });
});

test('resets the connection and the notification permission when a fixture loads', async () => {
  const app = await openOfflineAppWithoutNotifications();

  await app.page.goto(`${app.page.url()}?fixture=day-0`);
  await app.waitForLaunch();

  assert.deepEqual(await readServiceStatuses(app), {
    entitlement: 'inactive',
    permission: 'undetermined',
  });
});
