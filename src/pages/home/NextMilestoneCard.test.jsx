import { screen } from '@testing-library/react-native';

import { buildSlip } from '../../../test/factories/logEntries';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton, pressLink } from '../../../test/support/userActions';
import { MS_PER_MINUTE } from '../../shared/utils/calendar';

test('shows the next milestone with the remaining time', async () => {
  await renderAppOnDay(11);

  expect(
    screen.getByRole('button', { name: /Next milestone.*2 weeks.*3 days to\sgo/ }),
  ).toBeOnTheScreen();
});

test('says that an interval restarted by a slip counts in a row', async () => {
  await renderAppOnDay(3, {
    records: { logEntries: [buildSlip({ at: getTimestampDaysAgo(0.75) })] },
  });

  expect(screen.getByRole('button', { name: /72 h in a row.*2 days to\sgo/ })).toBeOnTheScreen();
});

test('says that a milestone delayed by a slip counts clean days', async () => {
  await renderAppOnDay(3.2, {
    records: { logEntries: [buildSlip({ at: getTimestampDaysAgo(0.1) })] },
  });

  expect(screen.getByRole('button', { name: /5 clean days.*3 days to\sgo/ })).toBeOnTheScreen();
});

test.each([
  { day: 13, expected: 'Tomorrow at 3:00 pm' },
  { day: 11, expected: 'Monday, January 11' },
])('dates the milestone "$expected" on day $day', async ({ day, expected }) => {
  await renderAppOnDay(day);

  await pressButton(/Next milestone/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('opens the source of a health claim', async () => {
  const app = await renderAppOnDay(11);

  await pressButton(/Next milestone/);
  await pressLink('Source: NHS Better Health');

  expect(app.services.linking.openedUrls).toEqual(['https://quitnow.smokefree.nhs.uk/Home/']);
});

test('shows no source for a habit description', async () => {
  await renderAppOnDay(11, { profile: { nicotineType: 'pouch' } });

  await pressButton(/Next milestone/);

  expect(screen.getByText('Used to an empty lip')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('marks the open milestone as reached when its time arrives', async () => {
  await renderAppOnDay(13.9999);
  await pressButton(/Next milestone/);

  await advanceTimers(MS_PER_MINUTE);

  expect(screen.getByText('Reached')).toBeOnTheScreen();
});

test('shows the last milestone when all are reached', async () => {
  await renderAppOnDay(4000);

  expect(screen.getByRole('button', { name: /10 years.*All reached/ })).toBeOnTheScreen();
});
