import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { isBetterScore } from '../../shared/domain/games/gameScores';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useGameSummary } from './useGameSummary';

/**
 * `finishGame({ score, starCount, ...details })` saves the score. `result` is null until then, and
 * afterwards that argument with `previousBestScore` (undefined on a first play) and `isNewBest`.
 */
export function useGameResult(game, level) {
  const saveGameScore = useAppStore(state => state.saveGameScore);
  const { bestByLevel } = useGameSummary(game);
  const playHaptic = useHaptics();
  const [result, setResult] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const [saveScore, isSaving] = useAsyncAction(async ({ score, starCount }) => {
    const { ok } = await saveGameScore({ game, level, score, starCount });
    setHasFailed(!ok);
  });

  function finishGame(outcome) {
    const previousBestScore = bestByLevel[level]?.score;
    const isNewBest =
      previousBestScore !== undefined && isBetterScore(game, outcome.score, previousBestScore);
    setResult({ ...outcome, previousBestScore, isNewBest });
    playHaptic('success');
    saveScore(outcome);
  }

  return {
    result,
    finishGame,
    saveState: { hasFailed, isSaving, retrySave: () => saveScore(result) },
  };
}
