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

function announceTile(board, tileIndex) {
  const { depths, litLampCount, lampCount } = getPowerState(board);
  const description = describeTile(board, tileIndex, depths.has(tileIndex));
  AccessibilityInfo.announceForAccessibility(
    `${description}. ${litLampCount} of ${lampCount} lamps lit.`,
  );
}

/** Plays `level` and calls `onFinish({ score, starCount, moveTarget, board })` when it is solved. */
export function usePuzzle(level, onFinish) {
  const playHaptic = useHaptics();
  const [startingBoard] = useState(() => createLevelBoard(level));
  // Each move holds its `tileIndex` and the resulting `board`.
  const [moves, setMoves] = useState([]);
  const board = moves.at(-1)?.board ?? startingBoard;
  const power = getPowerState(board);
  const moveTarget = getMoveTarget(startingBoard);

  function makeMove(tileIndex) {
    if (power.isSolved) {
      return;
    }
    const nextBoard = rotateTile(board, tileIndex);
    setMoves([...moves, { tileIndex, board: nextBoard }]);
    announceTile(nextBoard, tileIndex);
    if (getPowerState(nextBoard).isSolved) {
      const score = moves.length + 1;
      onFinish({ score, starCount: getStarCount(score, moveTarget), moveTarget, board: nextBoard });
    } else {
      playHaptic('selection');
    }
  }

  function undoMove() {
    setMoves(moves.slice(0, -1));
    announceTile(moves.at(-2)?.board ?? startingBoard, moves.at(-1).tileIndex);
  }

  return { board, power, moveCount: moves.length, moveTarget, makeMove, undoMove };
}
