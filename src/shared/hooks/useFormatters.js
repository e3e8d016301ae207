import { weakMapMemoize } from 'reselect';

import { createDateFormatters } from '../format/dateFormatters';
import { createNumberFormatters } from '../format/numberFormatters';
import { useServices } from './useServices';

const getFormatters = weakMapMemoize(locale => ({
  ...createNumberFormatters(locale),
  ...createDateFormatters(locale),
}));

/** Returns the number and date formatters for the device locale. */
export function useFormatters() {
  return getFormatters(useServices().locale);
}
