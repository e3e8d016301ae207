import { listCurrencyOptions } from './currencies';

test('lists a preferred currency first', () => {
  expect(listCurrencyOptions(['SEK'])[0]).toEqual({ value: 'SEK', label: 'Swedish krona (SEK)' });
});

test('lists a preferred currency once', () => {
  const options = listCurrencyOptions(['SEK', 'SEK']);

  expect(options.filter(option => option.value === 'SEK')).toHaveLength(1);
});

test('labels an unlisted preferred currency with its code', () => {
  expect(listCurrencyOptions(['GEL'])[0]).toEqual({ value: 'GEL', label: 'GEL' });
});
