import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../factories/backups';
import { buildGameScore } from '../factories/gameScores';
import { buildDailyCravings, buildIfThenPlan } from '../factories/insights';
import { buildSlip } from '../factories/logEntries';
import { buildMissionCompletion, buildMissionReflection } from '../factories/missions';
import { buildProfile } from '../factories/profiles';
import { buildSosSession } from '../factories/sosSessions';
import { buildTaperRecords } from '../factories/taper';
import { getTimestampDaysAgo, NOW } from '../factories/time';
import { openDataSettings } from '../flows/openDataSettings';
import { renderApp } from '../support/renderApp';
import { waitForSync } from '../support/timers';
import { pressButton, pressTab } from '../support/userActions';
import { findCurrentEntry } from '../support/widgetEntries';

const PROFILE = buildProfile({ quitAt: getTimestampDaysAgo(41) });
const DISABLED_REMINDERS = {
  times: [],
  areMilestonesEnabled: false,
  areForecastWarningsEnabled: false,
};
const BACKUP_RECORDS = {
  profile: PROFILE,
  reminderSettings: { ...DISABLED_REMINDERS, times: ['20:30'] },
};

async function restoreRecords({ services }, records) {
  services.fileSystem.setPickedFile({ text: buildBackupText(records) });
  await pressButton(/^Restore (from a )?backup/);
  await pressButton('Restore');
  await waitForSync();
}

describe.each([
  ['the welcome page of a new phone', renderApp],
  ['Settings', openDataSettings],
])('a restore from %s', (description, launchApp) => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await restoreRecords(app, BACKUP_RECORDS);
  });

  test('stores the records of the backup', async () => {
    expect((await app.readRecords()).profile.id).toBe(PROFILE.id);
  });

  test('schedules the restored reminders', () => {
    const [notification] = app.services.pushGateway.listScheduledNotifications();

    expect(notification.at).toBe(Date.parse('2027-01-08T20:30-05:00'));
  });

  test('updates the widget', () => {
    const snapshot = app.services.widget.snapshots.at(-1);

    expect(findCurrentEntry(snapshot, app.services.clock.getTimestamp()).title).toBe('Day\u00A041');
  });
});

test('a backup without reminders requests no notification permission', async () => {
  const app = await renderApp();

  await restoreRecords(app, { reminderSettings: DISABLED_REMINDERS });

  expect(app.services.pushGateway.listCalls('requestPermission')).toEqual([]);
});

describe('a backup with unknown IDs and records of another nicotine type', () => {
  const { taperPlans, taperDays } = buildTaperRecords({ elapsedDays: 70, doses: [10, 9] });

  beforeEach(async () => {
    await restoreRecords(await renderApp(), {
      profile: { ...PROFILE, method: 'taper', pinnedProtocolIds: ['unknown'] },
      settings: { isHapticsEnabled: true, helplineCountryCode: 'unknown' },
      logEntries: [
        ...buildDailyCravings(8, '15:30', { triggerIds: ['unknown'] }),
        buildSlip({ unit: 'ml' }),
      ],
      sosSessions: [buildSosSession({ protocolId: 'unknown', endedAt: null })],
      ifThenPlans: [buildIfThenPlan({ triggerId: 'unknown' })],
      taperPlans: [{ ...taperPlans[0], status: 'completed', completedAt: PROFILE.quitAt }],
      taperDays,
      milestoneUnlocks: [{ milestoneId: 'unknown', quitAt: PROFILE.quitAt, reachedAt: NOW }],
      badgeUnlocks: [{ badgeId: 'unknown', unlockedAt: NOW, isSeen: false }],
      missionCompletions: [buildMissionCompletion({ day: 99_999 })],
      missionReflections: [buildMissionReflection({ day: 41, attemptIndex: 7 })],
      gameScores: [buildGameScore({ level: 999 })],
    });
  });

  // A page that crashes logs a console error, which fails the test.
  test.each(['Bridge', 'Log', 'Journey', 'Insights', 'SOS', 'Games', 'Settings'])(
    'opens %s without a missing value',
    async pageName => {
      await pressButton(pageName);

      expect(screen.queryByText(/undefined|NaN/)).not.toBeOnTheScreen();
    },
  );

  test('labels the unknown trigger', async () => {
    await pressTab('Log');

    expect(screen.getAllByRole('button', { name: /Unknown trigger/ })[0]).toBeOnTheScreen();
  });
});
