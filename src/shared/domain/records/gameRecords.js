import * as v from 'valibot';

import { CountSchema, IdSchema, TimestampSchema } from './fieldSchemas';

export const MAX_STAR_COUNT = 3;

/**
 * One finished game. `level` is the 1-based number of the Mind Clear level or Tracing course.
 * `score` is the points in Tracing and the move count in Mind Clear. A level or course is cleared
 * when `starCount` is at least 1.
 */
const GameScoreSchema = v.object({
  id: IdSchema,
  game: v.picklist(['tracing', 'mindclear']),
  level: v.pipe(CountSchema, v.minValue(1)),
  score: CountSchema,
  starCount: v.pipe(CountSchema, v.maxValue(MAX_STAR_COUNT)),
  at: TimestampSchema,
});

export const GAME_RECORD_TYPES = {
  gameScores: { schema: v.array(GameScoreSchema), defaultValue: [], partitionField: 'at' },
};
