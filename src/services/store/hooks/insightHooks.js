import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useClockValue } from '../../../shared/hooks/clockHooks';
import { toEpochHour } from '../../../shared/utils/calendar';
import { selectInsightRecords } from '../slices/insightSlice';
import { useAppStore } from './useAppStore';

/** Returns `latestValue` as it was when the screen last had focus. */
function useFocusedValue(latestValue) {
  const isFocused = useIsFocused();
  const [value, setValue] = useState(latestValue);
  if (isFocused && value !== latestValue) {
    setValue(latestValue);
  }
  return value;
}

/**
 * Returns `getValue(records, currentEpochHour)`, recalculated when the records or the hour change,
 * but only while the screen is focused. `getValue` must have a stable identity.
 */
export function useInsightValue(getValue) {
  const records = useFocusedValue(useAppStore(selectInsightRecords));
  const currentEpochHour = useFocusedValue(useClockValue(now => toEpochHour(now)));
  return useMemo(() => getValue(records, currentEpochHour), [getValue, records, currentEpochHour]);
}
