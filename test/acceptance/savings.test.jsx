import { screen } from '@testing-library/react-native';

import { buildProfile } from '../factories/records';
import { getTimestampDaysAgo } from '../factories/time';
import { renderApp } from '../support/renderApp';

test('shows savings of 10.00 two days after quitting 10 cigarettes a day at 0.50 each', async () => {
  const profile = buildProfile({
    baselineDaily: 10,
    prices: [{ effectiveAt: 0, packagePrice: 0.5, packageSize: 1 }],
    quitAt: getTimestampDaysAgo(2),
  });

  await renderApp({ records: { profile } });

  expect(screen.getByText('$10.00')).toBeVisible();
});
