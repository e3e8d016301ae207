import { listPuffPresets } from './slipPresets';

function getAmountsByName(profile) {
  return Object.fromEntries(listPuffPresets(profile).map(({ name, amount }) => [name, amount]));
}

test('estimates puffs for 2 devices a week', () => {
  const profile = { unit: 'device', baselineDaily: 2 / 7, puffsPerUnit: 600 };

  expect(getAmountsByName(profile)).toEqual({ few: 5, evening: 45, day: 175, device: 600 });
});

test('has no device preset for liquid', () => {
  const profile = { unit: 'ml', baselineDaily: 2, puffsPerUnit: 300 };

  expect(getAmountsByName(profile)).toEqual({ few: 5, evening: 150, day: 600 });
});

test('lists equal amounts once', () => {
  const profile = { unit: 'device', baselineDaily: 1, puffsPerUnit: 600 };

  expect(getAmountsByName(profile)).toEqual({ few: 5, evening: 150, device: 600 });
});

test('omits an amount above the maximum of a slip', () => {
  const profile = { unit: 'device', baselineDaily: 0.1, puffsPerUnit: 6000 };

  expect(getAmountsByName(profile)).toEqual({ few: 5, evening: 150, day: 600 });
});
