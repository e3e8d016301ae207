import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { createInclusiveRange, findLowerBound, splitIntoChunks } from './arrays';

test('findLowerBound returns the count of items below minimum', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20)), fc.nat(21), (values, minimum) => {
      const items = [...values].sort((first, second) => first - second).map(at => ({ at }));

      expect(findLowerBound(items, 'at', minimum)).toBe(
        values.filter(value => value < minimum).length,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('createInclusiveRange stops at the last step within the bound', () => {
  expect(createInclusiveRange(1, 8, 3)).toEqual([1, 4, 7]);
});

test('splitIntoChunks puts the remainder in the last chunk', () => {
  expect(splitIntoChunks([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});
