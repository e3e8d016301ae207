import { createSelector } from 'reselect';

import { summarizeGameScores } from '../../../shared/domain/games/gameScores';
import { upsertSorted } from '../../../shared/utils/arrays';

/** `selectGameSummary(state, game)` returns `{ bestByLevel, clearedCount, starCount }`. */
export const selectGameSummary = createSelector(
  [state => state.records.gameScores, (state, game) => game],
  summarizeGameScores,
);

export function createGameSlice({ services, updateRecords }) {
  return {
    saveGameScore: ({ game, level, score, starCount }) =>
      updateRecords(({ gameScores }, now) => {
        const gameScore = { id: services.generateId(), game, level, score, starCount, at: now };
        return { gameScores: upsertSorted(gameScores, gameScore, 'at') };
      }),
  };
}
