import { screen } from '@testing-library/react-native';

import { buildTaperRecords } from '../factories/taper';
import { openSettingsRow } from '../flows/openSettings';
import { queryButton } from '../support/queries';
import { enterText, pickOption, pressButton, pressRadio, pressTab } from '../support/userActions';

/** Opens the usage fields of "Start again" after a taper whose only total is 8 of 10 pouches. */
async function openNewAttemptUsage() {
  const records = { ...buildTaperRecords({ elapsedDays: 30, doses: [8] }), dayZeroPrompt: null };
  await openSettingsRow('Start again', { records });
  await pressButton('Choose a new Day 0');
  await pressButton(/^Same as last time/);
}

async function confirmNewAttempt() {
  await pressButton('Continue');
  await pressButton('Set new quit date');
}

test('the log keeps an earlier total in its own unit during a taper of another product', async () => {
  await openNewAttemptUsage();
  await pickOption('What you’re quitting', 'Vapes');
  await enterText('Devices a week', '2');
  await enterText('Price per device', '12');
  await pressRadio(/^Taper/);
  await confirmNewAttempt();

  await pressTab('Log');

  expect(queryButton(/^8 of 10\spouches/)).toBeOnTheScreen();
});

test('the summary of an earlier taper calculates no savings from the new amount', async () => {
  await openNewAttemptUsage();
  await enterText('Pouches a day', '20');
  await confirmNewAttempt();

  await pressButton('Settings');
  await pressButton(/^Your record/);
  await pressButton(/^From 10\spouches a day/);

  expect(screen.getByLabelText('Daily limit from 10 pouches to 0')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/saved$/)).not.toBeOnTheScreen();
});
