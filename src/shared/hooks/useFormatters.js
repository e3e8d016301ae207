import { weakMapMemoize } from 'reselect';

import { createFormatters } from '../format/createFormatters';
import { useServices } from './useServices';

const getFormatters = weakMapMemoize(createFormatters);

/** Returns the number and date formatters for the device locale. */
export function useFormatters() {
  return getFormatters(useServices().locale);
}
