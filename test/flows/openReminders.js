import { addBadgeUnlocks } from '../factories/badges';
import { buildProfile } from '../factories/records';
import { getTimestampDaysAgo, NOW } from '../factories/time';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Launches the app at 15:00 on the day of its installation, with check-ins at `times`. */
export async function renderAppWithReminders({
  permissionStatus = 'granted',
  times = ['15:05'],
  hasUnseenBadges = false,
} = {}) {
  const records = {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(200), createdAt: NOW }),
    reminderSettings: { times, areMilestonesEnabled: true, areForecastWarningsEnabled: false },
  };
  const app = await renderApp({ records: hasUnseenBadges ? records : addBadgeUnlocks(records) });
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
  await pressButton('Settings');
  await pressButton(/^Reminders/);
  return app;
}
