import { getActiveTaperPlan } from '../../../shared/domain/taper';
import { getTaperDay } from '../../../shared/domain/taperDays';
import { useToday } from '../../../shared/hooks/clockHooks';
import { selectTaperDays, selectTaperRecords } from '../slices/taperSlice';
import { useAppStore } from './useAppStore';

/**
 * Returns null unless the user is tapering, and otherwise the `taper` prop of the taper components:
 * the active `plan`, the `days` of all plans, the `currentDay` among them, and the `records`.
 */
export function useActiveTaper() {
  const records = useAppStore(selectTaperRecords);
  const days = useAppStore(selectTaperDays);
  const currentDay = getTaperDay(records, useToday());

  return currentDay === null
    ? null
    : { plan: getActiveTaperPlan(records), days, currentDay, records };
}
