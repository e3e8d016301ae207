import { useMemo } from 'react';

import { toEpochHour } from '../../shared/domain/calendar';
import { useClockValue } from '../../shared/hooks/useNow';
import { selectInsightRecords } from './insightSlice';
import { useAppStore } from './StoreContext';

/**
 * Returns `getValue(records, currentEpochHour)`, recalculated when the records or the hour change.
 * `getValue` must have a stable identity.
 */
export function useInsightValue(getValue) {
  const records = useAppStore(selectInsightRecords);
  const currentEpochHour = useClockValue(now => toEpochHour(now));
  return useMemo(() => getValue(records, currentEpochHour), [getValue, records, currentEpochHour]);
}
