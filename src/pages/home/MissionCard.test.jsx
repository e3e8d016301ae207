import { screen } from '@testing-library/react-native';

import { buildProfile, buildSlip } from '../../../test/factories/records';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderApp, SMALL_WINDOW } from '../../../test/support/renderApp';

test.each([
  [-60, /^Head start/],
  [200, /^Today’s mission/],
  [400, /^This week’s mission/],
  [4000, /^Worth another look/],
])('offers a mission %d days after quitAt, labeled %s', async (daysOff, name) => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(daysOff) });

  await renderApp({ records: { profile } });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('precedes the stat cards in a short window', async () => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(12) });

  await renderApp({ records: { profile }, window: SMALL_WINDOW });

  const [firstCard] = screen.getAllByRole('button', { name: /^(Today’s mission|Next milestone)/ });
  expect(firstCard).toHaveTextContent(/^Today’s mission/);
});

describe('after a slip on Day 2', () => {
  function renderOnDay(daysOff) {
    const profile = buildProfile({ quitAt: getTimestampDaysAgo(daysOff) });
    const logEntries = [buildSlip({ at: getTimestampDaysAgo(daysOff - 2.5) })];
    return renderApp({ records: { profile, logEntries } });
  }

  test('explains the repeated mission on Day 3', async () => {
    await renderOnDay(3);

    expect(screen.getByText('Missions follow clean days.')).toBeOnTheScreen();
  });

  test('has no explanation on Day 5', async () => {
    await renderOnDay(5);

    expect(screen.queryByText('Missions follow clean days.')).not.toBeOnTheScreen();
  });
});
