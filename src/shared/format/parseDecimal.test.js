import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { parseDecimal, toDecimalText } from './parseDecimal';

test.each([
  '6,50',
  '6.50',
  ' 6.5 ',
  '€6,50',
  '$ 6.50',
  '6,50 kr',
  'CHF 6.50',
  '06.5',
  '６．５',
  '٦٫٥',
  '۶٫۵',
])('parses "%s" as 6.5', text => {
  expect(parseDecimal(text)).toBe(6.5);
});

test.each([
  ['0', 0],
  ['.5', 0.5],
  ['12.', 12],
  ['45:-', 45],
  ['0.125', 0.125],
  ['1250', 1250],
  ['1 250', 1250],
  ['1\u00A0250,50', 1250.5],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1,250,000', 1250000],
  ['8,– €', 8],
  ['8,70 Euro', 8.7],
  ['12€50', 12.5],
  ['54:90', 54.9],
  ['Rs. 340/-', 340],
  ['580円', 580],
  ['EGP 89', 89],
  ['18,50 PLN', 18.5],
  [new Intl.NumberFormat('ar-EG', { style: 'currency', currency: 'EGP' }).format(1200.5), 1200.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['1,250', '12.500'])('returns null for the ambiguous "%s"', text => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  '',
  ' ',
  '.',
  '$',
  '-5',
  'ten',
  '1e3',
  '0x10',
  'Infinity',
  '1.2.3',
  '10-15',
  '1 2',
  '5k',
])('returns null for the invalid "%s"', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('parses the output of toDecimalText to the original value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000 }), thousandths => {
      expect(parseDecimal(toDecimalText(thousandths / 1000))).toBe(thousandths / 1000);
    }),
    PROPERTY_OPTIONS,
  );
});
