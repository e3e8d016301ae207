import { parseBackup, serializeBackup } from '../../src/services/backup/backupFormat';
import { MS_PER_DAY } from '../../src/shared/utils/calendar';
import { buildCraving } from '../factories/logEntries';
import { buildProfile } from '../factories/profiles';
import { buildTaperRecords } from '../factories/taper';
import { getTimestampDaysAgo, NOW } from '../factories/time';
import { openSettingsRow } from '../flows/openSettings';
import { queryButton, queryHeading } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, pressRadio, pressTab } from '../support/userActions';

test('the quit date form keeps showing a selected taper when the countdown ends', async () => {
  const profile = buildProfile({ nicotineType: 'pouch', quitAt: NOW + MS_PER_DAY });
  const app = await openSettingsRow('Quit date', { records: { profile } });
  await pressRadio(/^Taper/);

  await app.suspendApp(MS_PER_DAY);

  expect(queryButton(/^Taper end date/)).toBeOnTheScreen();
});

test('Insights counts today when the clock is set back to before the first record', async () => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(10), createdAt: NOW });
  const app = await renderApp({ records: { profile, logEntries: [buildCraving({ at: NOW })] } });
  await pressTab('Insights');

  await app.suspendApp(-MS_PER_DAY);

  expect(queryHeading('0 cravings in 1 day')).toBeOnTheScreen();
});

test('correcting the latest price keeps the earlier one when the clock is set back', async () => {
  const prices = [
    { effectiveAt: 0, packagePrice: 10, packageSize: 20 },
    { effectiveAt: getTimestampDaysAgo(1), packagePrice: 120, packageSize: 20 },
  ];
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(10), prices });
  const app = await openSettingsRow('Price', { records: { profile } });
  await app.suspendApp(-2 * MS_PER_DAY);

  await pressRadio('Correct a mistake');
  await enterText('Price per pack', '12');
  await pressButton('Continue');

  const records = await app.readRecords();
  expect(records.profile.prices.map(price => price.packagePrice)).toEqual([10, 12]);
});

test('the summary of a completed taper becomes its plan when the clock resumes it', async () => {
  const records = { ...buildTaperRecords({ elapsedDays: 21 }), dayZeroPrompt: null };
  const app = await openSettingsRow('Your record', { records });
  await pressButton(/^From 10\spouches a day/);

  await app.suspendApp(-3 * MS_PER_DAY);

  expect(queryButton('Edit plan')).toBeOnTheScreen();
});

describe('starting again with a taper after the clock resumed the completed one', () => {
  async function startSecondTaper() {
    const records = { ...buildTaperRecords({ elapsedDays: 21 }), dayZeroPrompt: null };
    const app = await openSettingsRow('Start again', { records });
    await pressButton('Choose a new Day 0');
    await pressRadio(/^Taper/);
    await app.suspendApp(-3 * MS_PER_DAY);
    await pressButton('Continue');
    await pressButton('Set new quit date');
    return app.readRecords();
  }

  test('leaves records whose backup can be restored', async () => {
    const records = await startSecondTaper();

    expect(parseBackup(serializeBackup(records, NOW)).ok).toBe(true);
  });

  test('does not end the closed attempt before its start', async () => {
    const { quitAttempts } = await startSecondTaper();

    expect(quitAttempts).toMatchObject([
      { quitAt: getTimestampDaysAgo(3), endedAt: getTimestampDaysAgo(3) },
    ]);
  });
});
