import * as v from 'valibot';

import { NOW } from '../../../../test/factories/time';
import { createFakeClock } from '../../../../test/fakes/createFakeClock';
import { AmountSchema, createQuitDateSchema, PriceSchema } from './profileFormSchemas';
import { changeUnit, createBlankFormValues } from './profileFormValues';

function buildValues({ unit = 'cigarette', ...overrides }) {
  return {
    ...changeUnit(createBlankFormValues({ currency: 'USD', now: NOW }), unit),
    ...overrides,
  };
}

function parseValues(schema, overrides) {
  return v.parse(schema, buildValues(overrides));
}

function getFieldErrors(schema, overrides) {
  const { issues } = v.safeParse(schema, buildValues(overrides), {
    abortPipeEarly: true,
    lang: 'en-US',
  });
  return v.flatten(issues).nested;
}

describe('AmountSchema', () => {
  test.each([
    { unit: 'cigarette', amount: ' 0,5 ', baselineDaily: 0.5, puffsPerUnit: null },
    { unit: 'portion', amount: '12', baselineDaily: 12, puffsPerUnit: null },
    { unit: 'pouch', amount: '15', baselineDaily: 15, puffsPerUnit: null },
    { unit: 'device', amount: '3.5', baselineDaily: 0.5, puffsPerUnit: 600 },
    { unit: 'ml', amount: '14', baselineDaily: 2, puffsPerUnit: 300 },
    { unit: 'puff', amount: '200', baselineDaily: 200, puffsPerUnit: 1 },
  ])('converts amount $amount of $unit to $baselineDaily a day', ({ amount, ...expected }) => {
    expect(parseValues(AmountSchema, { unit: expected.unit, amount })).toEqual(expected);
  });

  test.each([
    ['', 'Enter how many cigarettes you use in a day.'],
    ['0', 'Enter at least 0.1.'],
    ['-5', 'This can’t be negative.'],
    ['201', 'That looks too high. Enter 200 or less.'],
    ['ten', 'Use digits, like 12.'],
    ['1,250', expect.stringContaining('can be read two ways')],
  ])('rejects amount "%s"', (amount, expectedMessage) => {
    expect(getFieldErrors(AmountSchema, { amount })).toEqual({ amount: [expectedMessage] });
  });

  test('rejects a puffsPerUnit of 0', () => {
    const errors = getFieldErrors(AmountSchema, { unit: 'device', amount: '2', puffsPerUnit: '0' });

    expect(errors).toEqual({ puffsPerUnit: ['Enter at least 1.'] });
  });
});

describe('PriceSchema', () => {
  test.each(['6,50', '6.50', ' 6.5 ', '€6,50'])('reads packagePrice "%s" as 6.5', packagePrice => {
    expect(parseValues(PriceSchema, { packagePrice, currency: 'EUR' })).toEqual({
      currency: 'EUR',
      price: { packagePrice: 6.5, packageSize: 20 },
    });
  });

  test.each([
    ['8,70 €', 'EUR', 8.7],
    ['12,50\u202F€', 'EUR', 12.5],
    ['54,90 kr', 'SEK', 54.9],
    ['₹1,200.00', 'INR', 1200],
    ['￥５８０', 'JPY', 580],
    ['٨٩٫٥٠', 'EGP', 89.5],
  ])('reads packagePrice "%s" in %s as %d', (packagePrice, currency, expected) => {
    expect(parseValues(PriceSchema, { packagePrice, currency }).price.packagePrice).toBe(expected);
  });

  test('ignores the hidden packageSize for the price of a single unit', () => {
    const values = { priceBasis: 'single', packagePrice: '0.50', packageSize: '' };

    expect(parseValues(PriceSchema, values).price).toEqual({ packagePrice: 0.5, packageSize: 1 });
  });

  test('rejects a packagePrice of 1250 in US dollars', () => {
    expect(getFieldErrors(PriceSchema, { packagePrice: '1250' })).toEqual({
      packagePrice: ['That looks too high. Enter 500 or less.'],
    });
  });

  test.each(['IDR', 'UZS'])('accepts a packagePrice of 40000 in %s', currency => {
    const { price } = parseValues(PriceSchema, { packagePrice: '40000', currency });

    expect(price.packagePrice).toBe(40000);
  });

  test.each([
    ['', 'Enter the size of the pack.'],
    ['0', 'Enter at least 1.'],
    ['19.5', 'Enter a whole number.'],
  ])('rejects packageSize "%s" for a pack', (packageSize, expectedMessage) => {
    expect(getFieldErrors(PriceSchema, { packagePrice: '10', packageSize })).toEqual({
      packageSize: [expectedMessage],
    });
  });

  test('accepts a fractional packageSize in ml', () => {
    const values = { unit: 'ml', packagePrice: '4', packageSize: '2.5' };

    expect(parseValues(PriceSchema, values).price.packageSize).toBe(2.5);
  });
});

describe('createQuitDateSchema', () => {
  const createSchema = () => createQuitDateSchema(createFakeClock(NOW));

  test('reads a past date and time in the device time zone', () => {
    const values = { quitTiming: 'past', pastDate: '2026-07-04', pastTime: '23:50' };

    expect(parseValues(createSchema(), values)).toEqual({
      quitAt: Date.parse('2026-07-05T03:50:00Z'),
    });
  });

  test('rejects a past time that is later today', () => {
    const values = { quitTiming: 'past', pastDate: '2027-01-08', pastTime: '15:01' };

    expect(getFieldErrors(createSchema(), values)).toEqual({
      pastTime: ['That time hasn’t come yet.'],
    });
  });

  test('starts a future date at local midnight', () => {
    const values = { quitTiming: 'future', futureDate: '2027-01-09' };

    expect(parseValues(createSchema(), values)).toEqual({
      quitAt: Date.parse('2027-01-09T05:00:00Z'),
    });
  });

  test.each(['2027-01-08', '2028-01-09'])('rejects futureDate %s on 2027-01-08', futureDate => {
    expect(getFieldErrors(createSchema(), { quitTiming: 'future', futureDate })).toEqual({
      futureDate: ['Choose a day from tomorrow to a year ahead.'],
    });
  });
});
