import * as v from 'valibot';

import {
  DateSchema,
  IdSchema,
  NonNegativeNumberSchema,
  PositiveNumberSchema,
  TimestampSchema,
} from './fieldSchemas';

/** A counted run: the first one completed on its local `date`. Practice runs are not stored. */
const DiagnosticRunSchema = v.object({
  id: IdSchema,
  completedAt: TimestampSchema,
  date: DateSchema,
  meanReactionMs: PositiveNumberSchema,
  accuracy: v.pipe(NonNegativeNumberSchema, v.maxValue(1)),
});

export const DIAGNOSTIC_RECORD_TYPES = {
  diagnosticRuns: {
    schema: v.array(DiagnosticRunSchema),
    defaultValue: [],
    partitionField: 'completedAt',
  },
};
