import * as v from 'valibot';

import { countDaysBetween } from '../../utils/calendar';
import { DOSE_INCREMENTS } from '../profile/units';
import {
  CountSchema,
  DateSchema,
  IdSchema,
  NonNegativeNumberSchema,
  PositiveNumberSchema,
  TimestampSchema,
} from './fieldSchemas';

const TaperPlanSchema = v.pipe(
  v.object({
    id: IdSchema,
    status: v.picklist(['active', 'completed', 'abandoned']),
    unit: v.picklist(Object.keys(DOSE_INCREMENTS)),
    startDate: DateSchema,
    endDate: DateSchema,
    stepDays: v.pipe(CountSchema, v.minValue(1)),
    stepSize: PositiveNumberSchema,
    // One limit per date from startDate to endDate inclusive. The first is the start dose.
    limits: v.pipe(v.array(NonNegativeNumberSchema), v.minLength(2)),
    lastEditDate: v.nullable(DateSchema),
    // The Profile.quitAt that the plan set, or the time at which a new plan replaced it.
    completedAt: v.nullable(TimestampSchema),
  }),
  v.check(
    plan => plan.limits.length === countDaysBetween(plan.startDate, plan.endDate) + 1,
    'limits must have one item per date from startDate to endDate',
  ),
);

/** Only a logged date has a record. Its limit and `overLimit` are derived from the plan. */
const TaperDaySchema = v.object({
  date: DateSchema,
  actual: NonNegativeNumberSchema,
  recentDoseTimestamps: v.array(TimestampSchema),
});

/** Both collections are sorted oldest first. Only the last plan can be active. */
export const TAPER_RECORD_TYPES = {
  taperPlans: { schema: v.array(TaperPlanSchema), defaultValue: [] },
  taperDays: { schema: v.array(TaperDaySchema), defaultValue: [] },
};
