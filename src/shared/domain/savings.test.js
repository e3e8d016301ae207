import { buildSlip } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import {
  calculateAmountAvoided,
  calculateSavings,
  calculateYearlyCost,
  getPriceAt,
} from './savings';

function buildRecords({ daysOff, slips = [], ...profileFields }) {
  return {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(daysOff), ...profileFields }),
    logEntries: slips.map(buildSlip),
  };
}

const RISING_PRICES = [
  { effectiveAt: 0, packagePrice: 0.5, packageSize: 1 },
  { effectiveAt: getTimestampDaysAgo(5), packagePrice: 0.6, packageSize: 1 },
];

describe('calculateSavings', () => {
  test.each([
    ['10 a day at 0.50 for 2 days', 10, { daysOff: 2 }],
    ['a slip of 3', 8.5, { daysOff: 2, slips: [{ amount: 3 }] }],
    ['a slip that costs more than was saved', 0, { daysOff: 2, slips: [{ amount: 40 }] }],
    ['15 pouches a day from a can of 20 at 6.00', 4.5, { nicotineType: 'pouch', daysOff: 1 }],
    ['2 devices a week at 12.00', 24, { nicotineType: 'vape', daysOff: 7 }],
    [
      'a slip of 5 puffs',
      23.9,
      { nicotineType: 'vape', daysOff: 7, slips: [{ amount: 5, unit: 'puff' }] },
    ],
    ['10 days at 0.50 and 5 days at 0.60', 80, { daysOff: 15, prices: RISING_PRICES }],
    ['a price change before quitAt', 12, { daysOff: 2, prices: RISING_PRICES }],
    [
      'a slip at the earlier price',
      79.5,
      { daysOff: 15, prices: RISING_PRICES, slips: [{ at: getTimestampDaysAgo(9) }] },
    ],
    ['a slip before quitAt', 10, { daysOff: 2, slips: [{ at: getTimestampDaysAgo(3) }] }],
    ['a slip of another product', 10, { daysOff: 2, slips: [{ amount: 50, unit: 'puff' }] }],
    ['a future quitAt', 0, { daysOff: -5 }],
    [
      'a quit 200 days before installing',
      2400,
      {
        daysOff: 200,
        baselineDaily: 20,
        prices: [{ effectiveAt: NOW, packagePrice: 12, packageSize: 20 }],
      },
    ],
  ])('for %s returns %d', (description, expected, options) => {
    expect(calculateSavings(buildRecords(options), NOW)).toBeCloseTo(expected, 9);
  });
});

describe('calculateAmountAvoided', () => {
  test('subtracts slips from the baseline amount', () => {
    const records = buildRecords({ daysOff: 2, slips: [{ amount: 3 }] });

    expect(calculateAmountAvoided(records, NOW)).toBe(17);
  });

  test('returns 0 before quitAt', () => {
    expect(calculateAmountAvoided(buildRecords({ daysOff: -1 }), NOW)).toBe(0);
  });
});

test('calculateYearlyCost prices 365 days of the baseline', () => {
  const price = { packagePrice: 10, packageSize: 20 };

  expect(calculateYearlyCost({ baselineDaily: 10, price })).toBe(1825);
});

test('getPriceAt applies a price exactly from its effectiveAt', () => {
  expect(getPriceAt({ prices: RISING_PRICES }, getTimestampDaysAgo(5)).packagePrice).toBe(0.6);
});
