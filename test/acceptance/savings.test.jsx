import { screen } from '@testing-library/react-native';

import { renderAppOnDay } from '../support/renderApp';

test('shows savings of 10.00 two days after quitting 10 cigarettes a day at 0.50 each', async () => {
  const profile = {
    baselineDaily: 10,
    prices: [{ effectiveAt: 0, packagePrice: 0.5, packageSize: 1 }],
  };

  await renderAppOnDay(2, { profile });

  expect(screen.getByText('$10.00')).toBeOnTheScreen();
});
