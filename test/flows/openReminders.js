import { addBadgeUnlocks } from '../factories/badges';
import { buildProfile } from '../factories/profiles';
import { getTimestampDaysAgo, NOW } from '../factories/time';
import { renderApp } from '../support/renderApp';
import { pressSettingsRow } from './openSettings';

/**
 * Renders the app at 15:00 on the day of its installation, with check-ins at `times`. The other
 * options are those of renderApp.
 */
export async function renderAppWithReminders({
  permissionStatus = 'granted',
  times = ['15:05'],
  hasUnseenBadges = false,
  records,
  ...options
} = {}) {
  const allRecords = {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(200), createdAt: NOW }),
    reminderSettings: { times, areMilestonesEnabled: true, areForecastWarningsEnabled: false },
    ...records,
  };
  const app = await renderApp({
    records: hasUnseenBadges ? allRecords : addBadgeUnlocks(allRecords),
    ...options,
  });
  const { pushGateway } = app.services;

  async function changePermission(status) {
    pushGateway.setPermissionStatus(status);
    await app.suspendApp(0);
  }

  await changePermission(permissionStatus);
  return { ...app, pushGateway, changePermission };
}

/** Takes the options of renderAppWithReminders. */
export async function openReminders(options) {
  const app = await renderAppWithReminders(options);
  await pressSettingsRow('Reminders');
  return app;
}
