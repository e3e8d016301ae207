import { screen } from '@testing-library/react-native';

import { buildCraving, buildSlip } from '../../../../test/factories/logEntries';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { openLog } from '../../../../test/flows/openLog';
import {
  enterText,
  pickDate,
  pickTime,
  pressButton,
  pressRadio,
} from '../../../../test/support/userActions';

const CRAVING = buildCraving({
  at: Date.parse('2027-01-07T09:15:42.123+09:00'),
  utcOffsetMinutes: 540,
  triggerIds: ['pain'],
  note: 'At the gate',
});

async function openEntry(entry) {
  const app = await openLog({ records: { logEntries: [entry] } });
  await pressButton(/^(Moderate craving|Slip), /);
  return app;
}

describe('editing', () => {
  test('keeps at and its UTC offset exactly when the time is untouched', async () => {
    const app = await openEntry(CRAVING);

    await pressRadio('Intensity: 2');
    await pressButton('Save changes');

    expect(await app.readLogEntries()).toEqual([{ ...CRAVING, intensity: 2 }]);
  });

  test('reads a new time in the time zone of the entry', async () => {
    const app = await openEntry(CRAVING);

    await pickTime('Time', '10:00');
    await pressButton('Save changes');

    expect(await app.readLogEntries()).toEqual([
      { ...CRAVING, at: Date.parse('2027-01-07T10:00+09:00') },
    ]);
  });

  test('moves the entry to its new day in the list', async () => {
    await openEntry(CRAVING);

    await pickDate('Date', '2027-01-04');
    await pressButton('Save changes');

    expect(screen.getByRole('heading', { name: 'Monday, January 4: 1 craving' })).toBeOnTheScreen();
  });

  test('accepts an entry that is in the future because the clock was set back', async () => {
    const entry = buildCraving({ at: getTimestampDaysAgo(-1) });
    const app = await openEntry(entry);

    await pressRadio('Intensity: 2');
    await pressButton('Save changes');

    expect(await app.readLogEntries()).toEqual([{ ...entry, intensity: 2 }]);
  });

  test('keeps the unit of a slip of another product', async () => {
    const app = await openEntry(buildSlip({ amount: 12, unit: 'puff' }));

    await enterText('Number of puffs', '20');
    await pressButton('Save changes');

    expect(await app.readLogEntries()).toMatchObject([{ amount: 20, unit: 'puff' }]);
  });

  test('returns to the list, not to Slip Review, after a slip is changed', async () => {
    await openEntry(buildSlip());

    await pressButton('Increase amount');
    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: 'Slip, 2 cigarettes, 3:00 pm' })).toBeOnTheScreen();
  });

  test('rejects moving a slip of the current attempt to before quitAt', async () => {
    await openEntry(buildSlip());

    await pickDate('Date', '2026-12-28');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Slips count from Day 0/);
  });

  test('accepts moving a slip of an earlier attempt', async () => {
    const app = await openEntry(buildSlip({ at: Date.parse('2026-12-10T15:00-05:00') }));

    await pickDate('Date', '2026-12-09');
    await pressButton('Save changes');

    expect(await app.readLogEntries()).toMatchObject([
      { at: Date.parse('2026-12-09T15:00-05:00') },
    ]);
  });
});

describe('deleting', () => {
  test('removes the entry from storage', async () => {
    const app = await openEntry(CRAVING);

    await pressButton('Delete craving');

    expect(await app.readLogEntries()).toEqual([]);
  });

  test('returns to the list without asking about unsaved changes', async () => {
    await openEntry(CRAVING);
    await pressRadio('Intensity: 2');

    await pressButton('Delete craving');

    expect(screen.getByRole('heading', { name: 'Your flight log' })).toBeOnTheScreen();
  });

  test('is reversed by Undo', async () => {
    const app = await openEntry(CRAVING);
    await pressButton('Delete craving');

    await pressButton('Undo');

    expect(await app.readLogEntries()).toEqual([CRAVING]);
  });

  test('stays on the form when the write fails', async () => {
    const app = await openEntry(CRAVING);
    app.services.storage.failCalls(['setMany']);

    await pressButton('Delete craving');

    expect(screen.getByRole('heading', { name: 'Edit craving' })).toBeOnTheScreen();
  });
});
