import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories/profiles';
import { openNewEntry, openWinWithText } from '../../../../test/flows/openLog';
import { pickDate, pickTime, pressButton, pressRadio } from '../../../../test/support/userActions';

test.each([
  { offset: '15 min', expectedTime: '2027-01-08T14:45-05:00' },
  { offset: '1 h', expectedTime: '2027-01-08T14:00-05:00' },
  { offset: '3 h', expectedTime: '2027-01-08T12:00-05:00' },
])('backdates by $offset with one tap', async ({ offset, expectedTime }) => {
  const app = await openWinWithText();

  await pressRadio(offset);
  await pressButton('Save win');

  expect(await app.readLogEntries()).toMatchObject([{ at: Date.parse(expectedTime) }]);
});

test('backdates to a picked date and time', async () => {
  const app = await openWinWithText();

  await pressRadio('Other');
  await pickDate('Date', '2026-07-04');
  await pickTime('Time', '21:30');
  await pressButton('Save win');

  expect(await app.readLogEntries()).toMatchObject([
    { at: Date.parse('2026-07-04T21:30-04:00'), utcOffsetMinutes: -240 },
  ]);
});

test('starts the pickers at the previously selected offset', async () => {
  await openWinWithText();
  await pressRadio('3 h');

  await pressRadio('Other');

  expect(screen.getByRole('button', { name: 'Time, 12:00 pm' })).toBeOnTheScreen();
});

describe('a future time', () => {
  async function pickFutureTime() {
    const app = await openWinWithText();
    await pressRadio('Other');
    await pickTime('Time', '15:01');
    return app;
  }

  test('is reported as soon as it is picked', async () => {
    await pickFutureTime();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That time is in the future. Pick an earlier one.',
    );
  });

  test('is not saved', async () => {
    const app = await pickFutureTime();

    await pressButton('Save win');

    expect(await app.readLogEntries()).toEqual([]);
  });

  test('is no longer reported after an earlier date is picked', async () => {
    await pickFutureTime();

    await pickDate('Date', '2027-01-07');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

test('explains why a slip cannot precede quitAt', async () => {
  const profile = buildProfile({ quitAt: Date.parse('2027-01-08T14:30-05:00') });
  await openNewEntry('slip', { records: { profile } });

  await pressRadio('1 h');
  await pressButton('Save slip');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Slips count from Day 0. Pick a time after Jan 8, 2027 at 2:30 pm.',
  );
});
