import * as v from 'valibot';

import { CurrencySchema, IdSchema, PositiveNumberSchema, TimestampSchema } from './fieldSchemas';

export const MAX_GOAL_NAME_LENGTH = 40;

/** `completedAt` is null for the active goal, and is set when the next goal replaces a reached one. */
const SavingsGoalSchema = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(MAX_GOAL_NAME_LENGTH)),
  price: PositiveNumberSchema,
  currency: CurrencySchema,
  createdAt: TimestampSchema,
  completedAt: v.nullable(TimestampSchema),
});

export const SAVINGS_GOAL_RECORD_TYPES = {
  savingsGoals: { schema: v.array(SavingsGoalSchema), defaultValue: [] },
};
