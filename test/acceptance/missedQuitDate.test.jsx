import { screen } from '@testing-library/react-native';

import { getBaseDayCount } from '../../src/shared/domain/baseModules';
import { MS_PER_DAY } from '../../src/shared/utils/calendar';
import { queryButton, queryHeading } from '../support/queries';
import { renderAppOnDay } from '../support/renderApp';
import { pickDate, pressButton, pressRadio } from '../support/userActions';

/** Reopens the app on January 19, ten days after the planned quit date, and declines that date. */
async function declineMissedQuitDate(profile) {
  const app = await renderAppOnDay(-1, { profile });
  await app.restartApp(11 * MS_PER_DAY);
  await pressButton('I didn’t quit that day');
  return app;
}

async function submitPastDate(date) {
  await pressRadio('Already quit');
  await pickDate('Quit date', date);
  await pressButton('Set new quit date');
}

describe('moving a missed quit date to tomorrow', () => {
  let app;

  beforeEach(async () => {
    app = await declineMissedQuitDate();
    await pressButton('Set new quit date');
  });

  test('returns to the countdown', () => {
    expect(queryHeading('Day −1')).toBeOnTheScreen();
  });

  test('stores no badge, milestone, clean day or attempt for the missed days', async () => {
    expect(await app.readRecords()).toMatchObject({
      badgeUnlocks: [],
      milestoneUnlocks: [],
      profile: { maxCleanDays: 0 },
      quitAttempts: [],
    });
  });

  test('builds the base from the new date', async () => {
    await app.restartApp(3 * MS_PER_DAY);

    expect(getBaseDayCount(await app.readRecords(), app.services.clock.getTimestamp())).toBe(2);
  });

  test('opens the Day 0 page again on the new date', async () => {
    await app.suspendApp(MS_PER_DAY);

    expect(screen.getByText('This is Day 0.')).toBeOnTheScreen();
  });
});

test('quitting right now unlocks only the Day 0 badge', async () => {
  const app = await declineMissedQuitDate();

  await pressRadio('Right now');
  await pressButton('Set new quit date');

  const { badgeUnlocks, profile } = await app.readRecords();
  expect(badgeUnlocks).toMatchObject([{ unlockedAt: profile.quitAt }]);
});

test('counts from a past date after the planned one', async () => {
  await declineMissedQuitDate();

  await submitPastDate('2027-01-17');

  expect(queryHeading('Day 2')).toBeOnTheScreen();
});

test('rejects a date before the planned one', async () => {
  await declineMissedQuitDate();

  await submitPastDate('2026-01-17');

  expect(screen.getByText(/when you had planned to quit\.$/)).toBeOnTheScreen();
});

test('starts a taper instead for a product that has one', async () => {
  await declineMissedQuitDate({ nicotineType: 'pouch' });

  await pressRadio(/^Taper/);
  await pressButton('Set new quit date');

  expect(queryHeading('Day −28')).toBeOnTheScreen();
});

test('unlocks no badge if the app is closed before a new date is set', async () => {
  const app = await declineMissedQuitDate();

  await app.restartApp();

  expect((await app.readRecords()).badgeUnlocks).toEqual([]);
});

test('keeps the form open when the write fails', async () => {
  const app = await declineMissedQuitDate();
  app.services.storage.failCalls(['setMany']);

  await pressButton('Set new quit date');

  expect(queryButton('Set new quit date')).toBeOnTheScreen();
});
