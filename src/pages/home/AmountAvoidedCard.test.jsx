import { screen } from '@testing-library/react-native';

import { renderAppOnDay } from '../../../test/support/renderApp';

test.each([
  { nicotineType: 'cigarette', expected: '22 cigarettes not smoked' },
  { nicotineType: 'snus', expected: '27 portions not used' },
  { nicotineType: 'pouch', expected: '34 pouches not used' },
])('rounds the amount avoided down to "$expected"', async ({ nicotineType, expected }) => {
  await renderAppOnDay(2.29, { profile: { nicotineType } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  { day: 2.29, expected: '392 puffs avoided' },
  { day: 4.5, expected: '1 device avoided' },
])('shows "$expected" to a device user on day $day', async ({ day, expected }) => {
  await renderAppOnDay(day, { profile: { nicotineType: 'vape' } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([-5, 0.05])('is absent on day %d, before a whole cigarette is avoided', async day => {
  await renderAppOnDay(day);

  expect(screen.queryByText(/not smoked/)).not.toBeOnTheScreen();
});
