import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { findLowerBound } from './arrays';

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
