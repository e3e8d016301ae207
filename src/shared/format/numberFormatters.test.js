import { createNumberFormatters } from './numberFormatters';

const { formatAmount, formatDayNumber } = createNumberFormatters({ languageTag: 'en-US' });

test.each([
  ['en-US', 'USD', '$2,400.46'],
  ['de-DE', 'EUR', '2.400,46\u00A0€'],
  ['en-US', 'JPY', '¥2,400'],
])('formatMoney in %s rounds %s to its minor unit', (languageTag, currency, expected) => {
  expect(createNumberFormatters({ languageTag }).formatMoney(2400.456, currency)).toBe(expected);
});

test.each([
  [1, 'pouch', '1 pouch'],
  [1.02, 'device', '1 device'],
  [0, 'pouch', '0 pouches'],
  [1.5, 'ml', '1.5 ml'],
  [1200, 'puff', '1,200 puffs'],
])('formatAmount formats %d %s as "%s"', (amount, unit, expected) => {
  expect(formatAmount(amount, unit)).toBe(expected);
});

test('formatDayNumber uses a minus sign before Day 0', () => {
  expect(formatDayNumber(-9)).toBe('Day\u00A0−9');
});

test.each([
  ['en-US', '1200.5'],
  ['de-DE', '1200,5'],
])(
  'formatInputNumber uses the decimal separator of %s and no grouping',
  (languageTag, expected) => {
    expect(createNumberFormatters({ languageTag }).formatInputNumber(1200.5)).toBe(expected);
  },
);
