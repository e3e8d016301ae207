import { addBadgeUnlocks } from '../factories/badges';
import { buildCraving } from '../factories/logEntries';
import { buildProfile } from '../factories/profiles';
import { getTimestampDaysAgo } from '../factories/time';
import { renderApp } from '../support/renderApp';
import { waitForSync } from '../support/timers';
import { pressButton } from '../support/userActions';

/**
 * Opens Settings on Day 12, with one craving, scheduled reminders and a widget snapshot. `records`
 * are added to those; other options go to renderApp.
 */
export async function openDataSettings({ records, ...options } = {}) {
  const app = await renderApp({
    records: addBadgeUnlocks({
      profile: buildProfile({ quitAt: getTimestampDaysAgo(12) }),
      logEntries: [buildCraving({ triggerIds: ['coffee'] })],
      ...records,
    }),
    ...options,
  });
  app.services.pushGateway.setPermissionStatus('granted');
  await app.suspendApp(0);
  await waitForSync();
  await pressButton('Settings');
  return app;
}

/** Goes from Settings through the confirmation. */
export async function deleteAllData() {
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
}
