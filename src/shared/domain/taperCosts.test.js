import { buildTaperRecords, DEVICE_USAGE, LIQUID_USAGE } from '../../../test/factories/taper';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { calculateRequiredSupply, calculateTaperSavings } from './taperCosts';

const TODAY = '2027-01-08';

function buildPouchUsage(prices) {
  return { nicotineType: 'pouch', baselineDaily: 10, prices };
}

describe('calculateTaperSavings', () => {
  test.each([
    ['credits a logged 0 in full', [0, 10], 3],
    ['gives no credit for an unlogged day', [null, 8], 0.6],
    ['excludes today', [10, 10, 0], 0],
    ['subtracts use above the baseline', [5, 12], 0.9],
    ['is never negative', [15, 15], 0],
  ])('%s', (description, doses, expected) => {
    const records = buildTaperRecords({ elapsedDays: 2, doses });

    expect(calculateTaperSavings(records, TODAY)).toBeCloseTo(expected);
  });

  test('converts puffs to devices', () => {
    const records = buildTaperRecords({ usage: DEVICE_USAGE, elapsedDays: 1, doses: [100] });

    expect(calculateTaperSavings(records, TODAY)).toBeCloseTo(1.43);
  });

  test('applies a new price from its date', () => {
    const usage = buildPouchUsage([
      { effectiveAt: 0, packagePrice: 6, packageSize: 20 },
      { effectiveAt: getTimestampDaysAgo(1), packagePrice: 10, packageSize: 20 },
    ]);
    const records = buildTaperRecords({ usage, elapsedDays: 2, doses: [9, 9] });

    expect(calculateTaperSavings(records, TODAY)).toBeCloseTo(0.8);
  });

  test('is 0 after the unit of the profile has changed', () => {
    const { profile } = buildTaperRecords({ usage: LIQUID_USAGE });
    const records = { ...buildTaperRecords({ elapsedDays: 1, doses: [0] }), profile };

    expect(calculateTaperSavings(records, TODAY)).toBe(0);
  });
});

describe('calculateRequiredSupply', () => {
  test.each([
    ['110 pouches', undefined, { packageCount: 6, packageSize: 20 }],
    [
      '110 pouches priced singly',
      buildPouchUsage([{ effectiveAt: 0, packagePrice: 0.3, packageSize: 1 }]),
      { packageCount: 6, packageSize: 20 },
    ],
    ['22 ml', LIQUID_USAGE, { packageCount: 3, packageSize: 10 }],
    ['1,900 puffs', DEVICE_USAGE, { packageCount: 4, packageSize: 600 }],
  ])('rounds %s up to whole packages', (description, usage, expected) => {
    expect(calculateRequiredSupply(buildTaperRecords({ usage }), TODAY)).toEqual(expected);
  });

  test('excludes the dose already logged today', () => {
    expect(calculateRequiredSupply(buildTaperRecords({ doses: [10] }), TODAY).packageCount).toBe(5);
  });
});
