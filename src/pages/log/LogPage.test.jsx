import { screen } from '@testing-library/react-native';

import { buildCraving, buildSlip, buildWin } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildSosSession } from '../../../test/factories/sosSessions';
import { buildTaperRecords } from '../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { openLog } from '../../../test/flows/openLog';
import { queryButton } from '../../../test/support/queries';
import { advanceTimers } from '../../../test/support/timers';
import { enterText, pressButton, pressRadio } from '../../../test/support/userActions';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/utils/calendar';

function listRowLabels() {
  return screen.queryAllByHintText(/or delete this/).map(row => row.props.accessibilityLabel);
}

test('shows the empty state without entries', async () => {
  await openLog();

  expect(screen.getByText('No entries yet — log your first craving or win.')).toBeOnTheScreen();
});

test('lists the newest entry first', async () => {
  await openLog({
    records: {
      logEntries: [
        buildWin({ at: getTimestampDaysAgo(1), note: 'Older' }),
        buildWin({ note: 'Newer' }),
      ],
    },
  });

  expect(listRowLabels()).toEqual(['Win, 3:00\u00A0pm, Newer', 'Win, 3:00\u00A0pm, Older']);
});

test('states the intensity, time, triggers and note of a craving', async () => {
  await openLog({
    records: {
      logEntries: [
        buildCraving({ intensity: 7, triggerIds: ['coffee', 'stress'], note: 'At work' }),
      ],
    },
  });

  expect(listRowLabels()).toEqual([
    'Strong craving, 7 of 10, 3:00\u00A0pm, Coffee, Stress, At work',
  ]);
});

test('states an intensity of 0', async () => {
  await openLog({ records: { logEntries: [buildCraving({ intensity: 0 })] } });

  expect(listRowLabels()).toEqual(['Craving, 0 of 10, 3:00\u00A0pm']);
});

test('states the amount of a slip in its recorded unit', async () => {
  await openLog({ records: { logEntries: [buildSlip({ amount: 12, unit: 'puff' })] } });

  expect(listRowLabels()).toEqual(['Slip, 12 puffs, 3:00\u00A0pm']);
});

test('shows the recorded wall-clock time after a time zone change', async () => {
  const logEntries = [buildWin({ note: 'In New York' })];
  setTimeZone('Asia/Tokyo');

  await openLog({ records: { logEntries } });

  expect(listRowLabels()).toEqual(['Win, 3:00\u00A0pm, In New York']);
});

test('summarizes a day by kind', async () => {
  await openLog({ records: { logEntries: [buildWin(), buildCraving(), buildCraving()] } });

  expect(screen.getByRole('heading', { name: 'Today: 2 cravings, 1 win' })).toBeOnTheScreen();
});

test('renames today to yesterday after midnight', async () => {
  const app = await openLog({ records: { logEntries: [buildWin()] } });

  await app.suspendApp(10 * MS_PER_HOUR);

  expect(screen.getByRole('heading', { name: 'Yesterday: 1 win' })).toBeOnTheScreen();
});

test('filters by kind', async () => {
  await openLog({ records: { logEntries: [buildCraving(), buildSlip(), buildWin()] } });

  await pressRadio('Slips');

  expect(listRowLabels()).toEqual(['Slip, 1 cigarette, 3:00\u00A0pm']);
});

test.each([
  { filter: 'Cravings', entry: buildWin(), expectedTitle: 'No cravings logged' },
  { filter: 'Wins', entry: buildCraving(), expectedTitle: 'No wins logged yet' },
  { filter: 'Slips', entry: buildCraving(), expectedTitle: 'No slips logged' },
])('shows the empty state of the $filter filter', async ({ filter, entry, expectedTitle }) => {
  await openLog({ records: { logEntries: [entry] } });

  await pressRadio(filter);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('clears a filter that would hide a new entry', async () => {
  await openLog({ records: { logEntries: [buildCraving()] } });
  await pressRadio('Cravings');

  await pressButton('Log a win');
  await enterText('Your win', 'Ran 5 km');
  await pressButton('Save win');

  expect(screen.getByText('Ran 5 km')).toBeOnTheScreen();
});

test('does not offer a slip before Day 0', async () => {
  await openLog({ records: { profile: buildProfile({ quitAt: NOW + MS_PER_MINUTE }) } });

  expect(queryButton('Log a slip')).not.toBeOnTheScreen();
});

test('offers a slip once quitAt passes while the page is open', async () => {
  await openLog({ records: { profile: buildProfile({ quitAt: NOW + MS_PER_MINUTE }) } });

  await advanceTimers(MS_PER_MINUTE);
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Log a slip' })).toBeOnTheScreen();
});

describe('an SOS session', () => {
  async function deleteSession() {
    await pressButton(/^SOS: /);
    await pressButton('Delete SOS mission');
  }

  test.each([
    { fields: { before: 8, after: 3 }, expectedText: 'It passed, from 8 to 3' },
    { fields: { before: 4, after: 4 }, expectedText: 'It passed, steady at 4' },
    { fields: { outcome: 'slipped', after: null }, expectedText: 'You used' },
  ])('is listed as "$expectedText"', async ({ fields, expectedText }) => {
    await openLog({ records: { sosSessions: [buildSosSession(fields)] } });

    expect(listRowLabels()).toEqual([`SOS: Withdrawal wave, 2:57\u00A0pm, ${expectedText}`]);
  });

  test('is listed with its triggers', async () => {
    await openLog({ records: { sosSessions: [buildSosSession({ triggerIds: ['coffee'] })] } });

    expect(listRowLabels()).toEqual([expect.stringMatching(/Coffee$/)]);
  });

  test('has a general title if its protocol belongs to another nicotine type', async () => {
    await openLog({ records: { sosSessions: [buildSosSession({ protocolId: 'empty-mouth' })] } });

    expect(listRowLabels()).toEqual([expect.stringMatching(/^SOS mission, /)]);
  });

  test('opens a sheet with its protocol and triggers', async () => {
    await openLog({
      records: { sosSessions: [buildSosSession({ triggerIds: ['coffee', 'stress'] })] },
    });

    await pressButton(/^SOS: /);

    expect(screen.getByText('Withdrawal wave')).toBeOnTheScreen();
    expect(screen.getByText('Coffee, Stress')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const app = await openLog({ records: { sosSessions: [buildSosSession()] } });

    await deleteSession();

    expect((await app.readRecords()).sosSessions).toEqual([]);
  });

  test('is restored unchanged by Undo', async () => {
    const sosSessions = [buildSosSession()];
    const app = await openLog({ records: { sosSessions } });
    await deleteSession();

    await pressButton('Undo');

    expect((await app.readRecords()).sosSessions).toEqual(sosSessions);
  });
});

describe('during a taper', () => {
  test('lists the total of each logged day', async () => {
    await openLog({ records: buildTaperRecords({ elapsedDays: 2, doses: [11, null, 4] }) });

    expect(listRowLabels()).toEqual([
      '4 of 9 pouches, Day total, Within plan',
      '11 of 10 pouches, Day total, Above plan',
    ]);
  });

  test('edits a total from its row', async () => {
    await openLog({ records: buildTaperRecords({ elapsedDays: 1, doses: [11] }) });

    await pressButton(/^11 of 10 pouches/);
    await enterText('Pouches in total', '7');
    await pressButton(/^Save/);

    expect(listRowLabels()).toEqual(['7 of 10 pouches, Day total, Within plan']);
  });
});
