import { screen } from '@testing-library/react-native';

import { getBaseDayCount } from '../../src/shared/domain/baseModules';
import { MS_PER_DAY } from '../../src/shared/utils/calendar';
import { buildQuitAttempt } from '../factories/quitAttempts';
import { completeSosSteps } from '../flows/sosActions';
import { queryButton, queryHeading } from '../support/queries';
import { renderAppOnDay } from '../support/renderApp';
import { pickDate, pressButton, pressRadio } from '../support/userActions';

/** Reopens the app on January 19, ten days after the planned quit date, and declines that date. */
async function declineMissedQuitDate(options) {
  const app = await renderAppOnDay(-1, options);
  await app.restartApp(11 * MS_PER_DAY);
  await pressButton('I didn’t quit that day');
  return app;
}

async function submitPastDate(date) {
  await pressRadio('Already quit');
  await pickDate('Quit date', date);
  await pressButton('Set new quit date');
}

async function readBaseDayCount(app) {
  return getBaseDayCount(await app.readRecords(), app.services.clock.getTimestamp());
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

    expect(await readBaseDayCount(app)).toBe(2);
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
  await declineMissedQuitDate({ profile: { nicotineType: 'pouch' } });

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

test('keeps the base of an earlier attempt', async () => {
  const quitAttempts = [buildQuitAttempt({ maxProgressDays: 4 })];
  const app = await declineMissedQuitDate({ records: { quitAttempts } });

  await pressButton('Set new quit date');

  expect(await readBaseDayCount(app)).toBe(4);
});

test('does not count a slip that was logged while the form was open', async () => {
  const app = await declineMissedQuitDate();
  await app.openLink('landfall://sos?source=widget');
  await completeSosSteps(app);
  await pressButton('I slipped');
  await pressButton('Continue without changes');

  await pressButton('Set new quit date');
  await app.restartApp(3 * MS_PER_DAY);

  expect(await readBaseDayCount(app)).toBe(2);
});

test('going back returns to the Day 0 page', async () => {
  await declineMissedQuitDate();

  await pressButton('Back');

  expect(queryButton('I didn’t quit that day')).toBeOnTheScreen();
});
