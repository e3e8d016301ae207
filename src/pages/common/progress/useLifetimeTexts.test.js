import { createNumberFormatters } from '../../../shared/format/numberFormatters';
import { formatLifetimeTotals } from './useLifetimeTexts';

const formatters = createNumberFormatters({ languageTag: 'en-US' });

test.each([
  { euros: 5, dollars: 27.86, expected: '€5.00 + $27.86' },
  { euros: 0, dollars: 27.86, expected: '$27.86' },
  { euros: 0, dollars: 0, expected: '€0.00' },
])('formats $euros EUR and $dollars USD as $expected', ({ euros, dollars, expected }) => {
  const savings = [
    { amount: euros, currency: 'EUR' },
    { amount: dollars, currency: 'USD' },
  ];

  const { savingsText } = formatLifetimeTotals({ bestStreakDays: 0, savings }, formatters);

  expect(savingsText).toBe(expected);
});
