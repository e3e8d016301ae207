import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './fieldSchemas';

/** `isSeen` is false until the unlock has been celebrated. */
const BadgeUnlockSchema = v.object({
  badgeId: IdSchema,
  unlockedAt: TimestampSchema,
  isSeen: v.boolean(),
});

export const BADGE_RECORD_TYPES = {
  badgeUnlocks: { schema: v.array(BadgeUnlockSchema), defaultValue: [] },
};
