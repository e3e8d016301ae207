import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './fieldSchemas';

export const MAX_PLAN_ACTION_LENGTH = 100;

/** `action` is what the user will do when `triggerId` comes up. */
const IfThenPlanSchema = v.object({
  id: IdSchema,
  triggerId: IdSchema,
  action: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(MAX_PLAN_ACTION_LENGTH)),
  createdAt: TimestampSchema,
  // The plan's result counts the events from this time.
  effectiveAt: TimestampSchema,
});

export const INSIGHT_RECORD_TYPES = {
  ifThenPlans: { schema: v.array(IfThenPlanSchema), defaultValue: [] },
  // The forecast ignores the events before this time.
  routineChangedAt: { schema: v.nullable(TimestampSchema), defaultValue: null },
};
