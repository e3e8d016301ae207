import * as v from 'valibot';

import { CountSchema, IdSchema, TimestampSchema } from './fieldSchemas';

export const MAX_REFLECTION_LENGTH = 1000;

// `attemptIndex` is the length of `quitAttempts` when the record was written. Unlike `quitAt`, it
// does not change when the date of the same attempt moves.
const MISSION_KEY_FIELDS = {
  id: IdSchema,
  attemptIndex: CountSchema,
  day: v.pipe(v.number(), v.safeInteger()),
};

const MissionCompletionSchema = v.object({ ...MISSION_KEY_FIELDS, completedAt: TimestampSchema });

/** Stored apart from the completion, so that undoing a completion keeps the text. */
const MissionReflectionSchema = v.object({
  ...MISSION_KEY_FIELDS,
  text: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(MAX_REFLECTION_LENGTH)),
  createdAt: TimestampSchema,
});

export const MISSION_RECORD_TYPES = {
  missionCompletions: {
    schema: v.array(MissionCompletionSchema),
    defaultValue: [],
    partitionField: 'completedAt',
  },
  missionReflections: {
    schema: v.array(MissionReflectionSchema),
    defaultValue: [],
    partitionField: 'createdAt',
  },
};
