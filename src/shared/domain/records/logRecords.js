import * as v from 'valibot';

import { UNITS } from '../units';
import {
  IdSchema,
  IntensitySchema,
  PositiveNumberSchema,
  TimestampSchema,
  UtcOffsetSchema,
} from './fieldSchemas';

export const MAX_NOTE_LENGTH = 500;
export const MAX_TRIGGER_LABEL_LENGTH = 30;

const LogEntrySchema = v.pipe(
  v.object({
    id: IdSchema,
    kind: v.picklist(['craving', 'win', 'slip']),
    at: TimestampSchema,
    utcOffsetMinutes: UtcOffsetSchema,
    intensity: v.nullable(IntensitySchema),
    triggerIds: v.array(IdSchema),
    amount: v.nullable(PositiveNumberSchema),
    unit: v.nullable(v.picklist(UNITS)),
    note: v.pipe(v.string(), v.maxCodePoints(MAX_NOTE_LENGTH)),
  }),
  v.check(
    entry => entry.kind !== 'slip' || (entry.amount !== null && entry.unit !== null),
    'amount and unit are required when kind is "slip"',
  ),
);

/** An archived trigger is no longer offered, and still labels the entries that reference it. */
const CustomTriggerSchema = v.object({
  id: IdSchema,
  label: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(MAX_TRIGGER_LABEL_LENGTH)),
  isArchived: v.boolean(),
});

export const LOG_RECORD_TYPES = {
  logEntries: { schema: v.array(LogEntrySchema), defaultValue: [], partitionField: 'at' },
  customTriggers: { schema: v.array(CustomTriggerSchema), defaultValue: [] },
};
