import * as v from 'valibot';

import { createNumberInputSchema, createTextInputSchema } from './inputSchemas';

function getFirstMessage(schema, text, lang = 'en-US') {
  return v.safeParse(schema, text, { lang }).issues[0].message;
}

describe('createNumberInputSchema', () => {
  const schema = createNumberInputSchema({
    emptyMessage: 'Enter an amount.',
    minimum: 1,
    maximum: 200,
    isInteger: true,
  });

  test.each([
    ['en-US', '3,000', '3000 or 3'],
    ['en-US', '1,250', '1250 or 1.25'],
    ['en-US', '1.125', '1125 or 1.1250'],
    ['de-DE', '1.250', '1250 or 1,25'],
    ['en-IN', 'Rs. 1,250', '1250 or 1.25'],
    ['ar-EG', '١٫٢٥٠', '1250 or 1.25'],
  ])('suggests both readings in %s of "%s"', (languageTag, text, expectedReadings) => {
    const decimalSchema = createNumberInputSchema({ minimum: 0, maximum: 5000 });

    expect(getFirstMessage(decimalSchema, text, languageTag)).toBe(
      `“${text}” can be read two ways. Enter ${expectedReadings} instead.`,
    );
  });

  test.each([
    ['en-US', '0', 'Enter at least 0.1.'],
    ['de-DE', '0', 'Enter at least 0,1.'],
    ['de-DE', '2000', 'That looks too high. Enter 1200,5 or less.'],
  ])('formats the limit in %s for "%s"', (languageTag, text, expected) => {
    const decimalSchema = createNumberInputSchema({ minimum: 0.1, maximum: 1200.5 });

    expect(getFirstMessage(decimalSchema, text, languageTag)).toBe(expected);
  });

  test('outputs the parsed number', () => {
    expect(v.parse(schema, ' 20 ')).toBe(20);
  });

  test.each([
    [' ', 'Enter an amount.'],
    ['-3', 'This can’t be negative.'],
    ['ten', 'Use digits'],
    ['1,250', 'Leave out the separator, like 1250.'],
    ['0', 'Enter at least 1.'],
    ['201', 'Enter 200 or less.'],
    ['2.5', 'Enter a whole number.'],
  ])('explains why "%s" is refused', (text, expected) => {
    expect(getFirstMessage(schema, text)).toContain(expected);
  });
});

describe('createTextInputSchema', () => {
  const schema = createTextInputSchema({ maxLength: 3 });

  test('collapses the whitespace of a single line before it checks the length', () => {
    const lineSchema = createTextInputSchema({ maxLength: 3, isSingleLine: true });

    expect(v.parse(lineSchema, 'a \n b')).toBe('a b');
  });

  test('counts code points after trimming', () => {
    expect(v.parse(schema, ' 🚀🚀🚀 ')).toBe('🚀🚀🚀');
  });

  test('states how far the text exceeds maxLength', () => {
    expect(getFirstMessage(schema, 'abcde')).toBe('Keep it to 3 characters. This is 2 over.');
  });

  test('requires text when emptyMessage is given', () => {
    const requiredSchema = createTextInputSchema({ maxLength: 3, emptyMessage: 'Enter text.' });

    expect(getFirstMessage(requiredSchema, '  ')).toBe('Enter text.');
  });
});
