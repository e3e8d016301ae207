import { CURRENCY_CODES } from '../content/currencies';

const CURRENCY_SYMBOL = String.raw`[a-z]{0,2}[$£]|[€¥₹₩₺₽₪₱฿₫円]|\u062C\.\u0645\.?`;
const CURRENCY_NAME = String.raw`(?:kr|rs)\.?|rp|ft|zł|kč|euros?`;
const CURRENCY_MARK = `(?:${CURRENCY_SYMBOL}|${CURRENCY_NAME}|${CURRENCY_CODES.join('|')})`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_MARK} *| *${CURRENCY_MARK}$`, 'gi');

// Price tags write a whole amount as "8,–", "45:-" or "340/-", and cents as "12€50" or "54:90".
const WHOLE_AMOUNT_SUFFIX = /[:,./][-–]$/;
const CENTS_SUFFIX = /(\d)[€:](\d{2})$/;
const DIRECTION_MARK = /[\u061C\u200E\u200F]/g;

// One separator before exactly three digits reads as either a fraction or thousands.
export const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_NUMBER = /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED_NUMBER =
  /^(?<integer>[1-9]\d{0,2}(?<separator>[.,'’ ])\d{3}(?:\k<separator>\d{3})*)(?:(?!\k<separator>)[.,](?<fraction>\d*))?$/;

// The decimal keypad of Arabic and Persian locales types these digits and U+066B as its separator.
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Both digit ranges start at a multiple of 16, so the last hexadecimal digit is the value. */
function getDigitValue(digit) {
  return digit.charCodeAt(0) % 16;
}

/** Returns `text` with ASCII digits and separators, and without currency marks. */
export function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, getDigitValue)
    .replace('\u066B', '.')
    .replaceAll('\u066C', ' ')
    .replace(DIRECTION_MARK, '')
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .replace(WHOLE_AMOUNT_SUFFIX, '')
    .replace(CENTS_SUFFIX, '$1.$2')
    .trim();
}

/** Returns the non-negative number in `text`, or null if `text` is invalid or ambiguous. */
export function parseDecimal(text) {
  const numberText = normalizeNumberText(text);
  const match = UNGROUPED_NUMBER.exec(numberText) ?? GROUPED_NUMBER.exec(numberText);
  if (match === null || !/\d/.test(numberText) || AMBIGUOUS_NUMBER.test(numberText)) {
    return null;
  }
  const { integer, fraction = '' } = match.groups;
  return Number(`0${integer.replace(/\D/g, '')}.${fraction}`);
}

/** Returns text for an input field that `parseDecimal` reads back as `value`, to 4 decimals. */
export function toDecimalText(value) {
  const text = String(Number(value.toFixed(4)));
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}
