import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/records';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderApp } from '../../../test/renderApp';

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
