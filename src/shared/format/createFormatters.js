import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

/** Returns the number and date formatters for `locale`. */
export function createFormatters(locale) {
  return { ...createNumberFormatters(locale), ...createDateFormatters(locale) };
}
