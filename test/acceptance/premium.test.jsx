import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/shared/utils/calendar';
import { buildGameScore } from '../factories/gameScores';
import { buildPastCraving } from '../factories/insights';
import { openInsights } from '../flows/openInsights';
import { completeSosSteps, startSosMission } from '../flows/sosActions';
import { queryButton, queryHeading } from '../support/queries';
import { advanceTimers } from '../support/timers';
import { pressButton, pressRadio, pressTab } from '../support/userActions';

const records = {
  logEntries: [buildPastCraving(40, '09:00')],
  gameScores: [buildGameScore({ level: 16 })],
};

const queryWeekdayMap = () => queryHeading('No weekly pattern yet');
const queryPremiumButton = () => queryButton('See Premium');

describe('a subscriber whose network is off', () => {
  let app;

  async function restartOnLongRange(closedDurationMs) {
    await app.restartApp(closedDurationMs);
    await pressTab('Insights');
    await pressRadio('All time');
  }

  beforeEach(async () => {
    app = await openInsights({ records });
    await pressRadio('All time');
    await pressButton('See Premium');
    await pressButton('Subscribe yearly');
    await pressButton('Done');
    app.services.billing.setOnline(false);
  });

  test.each([0, 14])('keeps Premium on a cold start after %i days', async dayCount => {
    await restartOnLongRange(dayCount * MS_PER_DAY);

    expect(queryWeekdayMap()).toBeOnTheScreen();
  });

  test('starts with Premium when the app store never responds', async () => {
    app.services.billing.getEntitlement = () => new Promise(() => {});

    await restartOnLongRange(0);

    expect(queryWeekdayMap()).toBeOnTheScreen();
  });

  test('loses Premium after 14 days, despite a launch in between', async () => {
    await app.restartApp(7 * MS_PER_DAY);

    await restartOnLongRange(7 * MS_PER_DAY + 1);

    expect(queryPremiumButton()).toBeOnTheScreen();
  });

  test('loses Premium after 14 days while the page stays open', async () => {
    await app.suspendApp(14 * MS_PER_DAY);

    await advanceTimers(MS_PER_MINUTE);

    expect(queryPremiumButton()).toBeOnTheScreen();
  });

  test('regains Premium once the network is back', async () => {
    await restartOnLongRange(15 * MS_PER_DAY);
    app.services.billing.setOnline(true);

    await app.suspendApp(MS_PER_MINUTE);

    expect(queryWeekdayMap()).toBeOnTheScreen();
  });

  test('keeps the log and scores when the subscription has ended', async () => {
    app.services.billing.setPurchases([]);
    app.services.billing.setOnline(true);

    await app.restartApp(15 * MS_PER_DAY);

    expect(await app.readRecords()).toMatchObject({ ...records, cachedEntitlement: null });
  });
});

describe('a free user', () => {
  test('sees no Premium prompt in an SOS mission', async () => {
    await openInsights({ records });

    await startSosMission('Stress spike');

    expect(screen.queryByText(/premium/i)).not.toBeOnTheScreen();
  });

  test('sees no Premium prompt in Slip Review', async () => {
    const app = await openInsights({ records });
    await startSosMission('Stress spike');
    await completeSosSteps(app);

    await pressButton('I slipped');

    expect(screen.queryByText(/premium/i)).not.toBeOnTheScreen();
  });
});
