import { createCollectionType } from './createCollectionType';
import * as fields from './fieldSchemas';

export const MAX_STAR_COUNT = 3;

/**
 * One finished game. `level` is the 1-based number of the Mind Clear level or Tracing course.
 * `score` is the points in Tracing and the move count in Mind Clear. A level or course is cleared
 * when `starCount` is at least 1.
 */
function isGameScore({ id, game, level, score, starCount, at }) {
  return (
    fields.isId(id) &&
    (game === 'tracing' || game === 'mindclear') &&
    fields.isCount(level) &&
    level >= 1 &&
    fields.isCount(score) &&
    fields.isCount(starCount) &&
    starCount <= MAX_STAR_COUNT &&
    fields.isTimestamp(at)
  );
}

export const GAME_RECORD_TYPES = {
  gameScores: createCollectionType({
    isValidItem: isGameScore,
    fieldNames: ['id', 'game', 'level', 'score', 'starCount', 'at'],
    partitionField: 'at',
  }),
};
