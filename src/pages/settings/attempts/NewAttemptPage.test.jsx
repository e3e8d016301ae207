import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories/profiles';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { openSettingsRow, pressSettingsRow } from '../../../../test/flows/openSettings';
import {
  enterText,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
} from '../../../../test/support/userActions';
import { getStartOfDate, MS_PER_DAY, MS_PER_HOUR } from '../../../shared/utils/calendar';

async function openSchedulePage(
  records = { profile: buildProfile({ quitAt: getTimestampDaysAgo(40) }) },
) {
  const app = await openSettingsRow('Start again', { records });
  await pressButton('Choose a new Day 0');
  return app;
}

async function confirmNewAttempt() {
  await pressButton('Continue');
  await pressButton('Set new quit date');
}

test('lists the closed attempt with its best streak and savings', async () => {
  await openSchedulePage();

  await confirmNewAttempt();
  await pressSettingsRow('Your record');

  expect(screen.getByText('Nov 29, 2026 – Jan 8, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Best streak 40 days · $200.00 saved')).toBeOnTheScreen();
});

test('shows the savings of all attempts on the home page', async () => {
  await openSchedulePage();

  await confirmNewAttempt();

  expect(screen.getByText('$200.00 in total')).toBeOnTheScreen();
});

test('sets quitAt to the time of confirmation', async () => {
  const app = await openSchedulePage();
  await pressButton('Continue');
  await app.suspendApp(MS_PER_HOUR);

  await pressButton('Set new quit date');

  expect((await app.readRecords()).profile.quitAt).toBe(NOW + MS_PER_HOUR);
});

test('shows the retained base before the new quitAt', async () => {
  await openSchedulePage();

  await pressRadio('Pick a day');
  await confirmNewAttempt();

  expect(screen.getByRole('img', { name: /toward the base you built/ })).toBeOnTheScreen();
});

test('rejects a quit date before the relapse date', async () => {
  await openSchedulePage();

  await pressRadio('Already quit');
  await pickDate('Quit date', '2027-01-01');

  expect(screen.getByText(/the day you started using again/)).toBeOnTheScreen();
});

test('summarizes only the second taper on its Day 0 page', async () => {
  const app = await openSchedulePage({
    ...buildTaperRecords({ elapsedDays: 60 }),
    dayZeroPrompt: null,
  });
  await pressRadio(/^Taper/);
  await confirmNewAttempt();

  await app.restartApp(28 * MS_PER_DAY);

  expect(screen.getByLabelText('28 days')).toBeOnTheScreen();
});

test('previews the totals up to the chosen relapse date', async () => {
  const profile = buildProfile({ quitAt: getStartOfDate('2026-12-01') });
  await openSettingsRow('Start again', { records: { profile } });

  await pickDate('When did you start using again\\?', '2026-12-10');
  await pressButton('Choose a new Day 0');
  await pressButton('Continue');

  expect(screen.getByText(/^\$50.00 saved, your best streak of 9 days/)).toBeOnTheScreen();
});

test('starts a taper from the amount of another product', async () => {
  const app = await openSchedulePage();

  await pressButton(/^Same as last time/);
  await pickOption('What you’re quitting', 'Nicotine pouches');
  await enterText('Pouches a day', '8');
  await enterText('Price per can', '6');
  await pressRadio(/^Taper/);
  await confirmNewAttempt();

  const [plan] = (await app.readRecords()).taperPlans;
  expect([plan.limits[0], plan.unit]).toEqual([8, 'pouch']);
});

test('omits a best streak of 0 days from the retained totals', async () => {
  await openSchedulePage({ profile: buildProfile({ quitAt: getTimestampDaysAgo(0.5) }) });

  await pressButton('Continue');

  expect(screen.getByText(/^\$2.50 saved, your base/)).toBeOnTheScreen();
});
