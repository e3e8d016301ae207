import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './fieldSchemas';

/** An unlock is valid only while its `quitAt` equals `Profile.quitAt`. */
const MilestoneUnlockSchema = v.object({
  milestoneId: IdSchema,
  quitAt: TimestampSchema,
  reachedAt: TimestampSchema,
});

export const MILESTONE_RECORD_TYPES = {
  milestoneUnlocks: { schema: v.array(MilestoneUnlockSchema), defaultValue: [] },
};
