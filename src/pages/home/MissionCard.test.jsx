import { screen } from '@testing-library/react-native';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildMissionCompletion } from '../../../test/factories/missions';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';

test.each([
  [-60, /^Head start/],
  [200, /^Today’s mission/],
  [400, /^This week ·/],
  [4000, /^Another look/],
])('offers a mission %d days after quitAt, labeled %s', async (daysOff, name) => {
  await renderAppOnDay(daysOff);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('precedes the stat cards in a short window', async () => {
  await renderAppOnDay(12, { window: SMALL_WINDOW });

  const [firstCard] = screen.getAllByRole('button', { name: /^(Today’s mission|Next milestone)/ });
  expect(firstCard).toHaveTextContent(/^Today’s mission/);
});

describe('a completed mission after a slip on Day 2', () => {
  function renderAppAfterSlip(daysOff) {
    const logEntries = [buildSlip({ at: getTimestampDaysAgo(daysOff - 2.5) })];
    const missionCompletions = [buildMissionCompletion({ day: daysOff - 1 })];
    return renderAppOnDay(daysOff, { records: { logEntries, missionCompletions } });
  }

  test('explains the delay of the next one on Day 3', async () => {
    await renderAppAfterSlip(3);

    expect(screen.getByText('Next one after a clean day, in 1 d')).toBeOnTheScreen();
  });

  test('has no explanation on Day 5', async () => {
    await renderAppAfterSlip(5);

    expect(screen.getByText('Next one in 1 d')).toBeOnTheScreen();
  });
});
