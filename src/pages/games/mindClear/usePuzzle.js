import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  getPowerState,
  getStarCount,
  rotateTile,
} from '../../../shared/domain/games/mindClearBoard';
import { createLevelBoard, getMoveTarget } from '../../../shared/domain/games/mindClearLevels';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { describeTile } from './describeTile';

function announceChange(description, board) {
  const { litLampCount, lampCount } = getPowerState(board);
  AccessibilityInfo.announceForAccessibility(
    `${description}. ${litLampCount} of ${lampCount} lamps lit.`,
  );
}

/**
 * Plays `level` and calls `onFinish({ score, starCount, moveTarget, board })` when it is solved.
 * `undoStep` reverts the last `makeMove` or `resetBoard`, including its move count.
 */
export function usePuzzle(level, onFinish) {
  const playHaptic = useHaptics();
  const [steps, setSteps] = useState(() => [{ board: createLevelBoard(level), moveCount: 0 }]);
  const [firstStep] = steps;
  const { board, moveCount } = steps.at(-1);
  const power = getPowerState(board);
  const moveTarget = getMoveTarget(firstStep.board);

  function makeMove(tileIndex) {
    if (power.isSolved) {
      return;
    }
    const step = { board: rotateTile(board, tileIndex), moveCount: moveCount + 1 };
    const { depths, isSolved } = getPowerState(step.board);
    setSteps([...steps, step]);
    announceChange(describeTile(step.board, tileIndex, depths.has(tileIndex)), step.board);
    if (isSolved) {
      const starCount = getStarCount(step.moveCount, moveTarget);
      onFinish({ score: step.moveCount, starCount, moveTarget, board: step.board });
    } else {
      playHaptic('selection');
    }
  }

  function undoStep() {
    setSteps(steps.slice(0, -1));
    announceChange('Undone', steps.at(-2).board);
  }

  function resetBoard() {
    setSteps([...steps, firstStep]);
    announceChange('Restarted', firstStep.board);
  }

  const canUndo = steps.length > 1 && !power.isSolved;
  return { board, power, moveCount, moveTarget, canUndo, makeMove, undoStep, resetBoard };
}
