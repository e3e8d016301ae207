import { screen } from '@testing-library/react-native';

import { buildQuitAttempt } from '../../../../test/factories/quitAttempts';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { openSettingsRow } from '../../../../test/flows/openSettings';
import { queryButton, queryHeading } from '../../../../test/support/queries';
import { pressButton } from '../../../../test/support/userActions';

function openRecordAfterTaper() {
  const records = { ...buildTaperRecords({ elapsedDays: 30, doses: [8, 7] }), dayZeroPrompt: null };
  return openSettingsRow('Your record', { records });
}

test('lists the completed taper with its savings', async () => {
  await openRecordAfterTaper();

  expect(queryButton('From 10 pouches a day Began Dec 9, 2026 · $1.50 saved')).toBeOnTheScreen();
});

test('adds the taper savings to the total', async () => {
  await openRecordAfterTaper();

  expect(screen.getByLabelText('$33.38 saved in total')).toBeOnTheScreen();
});

test('opens the summary of the completed taper', async () => {
  await openRecordAfterTaper();

  await pressButton(/^From 10 pouches/);

  expect(queryHeading('All the way down')).toBeOnTheScreen();
});

test('shows one date for an attempt that ended on its first date', async () => {
  const attempt = buildQuitAttempt({
    quitAt: getTimestampDaysAgo(3.2),
    endedAt: getTimestampDaysAgo(3),
  });

  await openSettingsRow('Your record', { records: { quitAttempts: [attempt] } });

  expect(screen.getByText('Jan 5, 2027')).toBeOnTheScreen();
});
