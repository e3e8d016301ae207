import * as v from 'valibot';

import { IdSchema, IntensitySchema, TimestampSchema, UtcOffsetSchema } from './fieldSchemas';

const SosSessionSchema = v.object({
  id: IdSchema,
  protocolId: IdSchema,
  startedAt: TimestampSchema,
  endedAt: v.nullable(TimestampSchema),
  utcOffsetMinutes: UtcOffsetSchema,
  before: v.nullable(IntensitySchema),
  after: v.nullable(IntensitySchema),
  triggerIds: v.array(IdSchema),
  outcome: v.picklist(['passed', 'slipped', 'abandoned']),
  source: v.picklist(['app', 'widget']),
});

export const SOS_RECORD_TYPES = {
  sosSessions: { schema: v.array(SosSessionSchema), defaultValue: [], partitionField: 'startedAt' },
};
