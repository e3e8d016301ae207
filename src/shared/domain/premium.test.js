import { buildCachedEntitlement } from '../../../test/factories/premium';
import { NOW } from '../../../test/factories/time';
import { MS_PER_DAY } from '../utils/calendar';
import {
  calculateYearlySavingPercentage,
  isEntitlementValid,
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
} from './premium';

test.each([
  ['14 days after', 14 * MS_PER_DAY, true],
  ['over 14 days after', 14 * MS_PER_DAY + 1, false],
  ['14 days before', -14 * MS_PER_DAY, true],
  ['over 14 days before', -14 * MS_PER_DAY - 1, false],
])('validates the cached entitlement %s its check', (description, offsetMs, expectedValidity) => {
  expect(isEntitlementValid(buildCachedEntitlement(), NOW + offsetMs)).toBe(expectedValidity);
});

test('an empty cache is not valid', () => {
  expect(isEntitlementValid(null, NOW)).toBe(false);
});

test.each([
  [24.99, 3.99, 47],
  [48, 5, 20],
  [70, 5, 0],
])(
  '%d a year against %d a month saves %i percent',
  (yearlyPrice, monthlyPrice, expectedPercentage) => {
    const products = [
      { id: YEARLY_PRODUCT_ID, price: yearlyPrice },
      { id: MONTHLY_PRODUCT_ID, price: monthlyPrice },
    ];

    expect(calculateYearlySavingPercentage(products)).toBe(expectedPercentage);
  },
);

test('there is no saving without a monthly price', () => {
  expect(calculateYearlySavingPercentage([{ id: YEARLY_PRODUCT_ID, price: 24.99 }])).toBe(0);
});
