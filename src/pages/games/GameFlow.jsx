import { useState } from 'react';

import { useDebouncedValue } from '../../shared/hooks/useDebouncedValue';
import { useGameResult } from './useGameResult';

function Attempt({ game, level, resultDelayMs = 0, PlayComponent, ResultComponent, onRestart }) {
  const { result, saveState, finishGame } = useGameResult(game, level);
  const isResultVisible = useDebouncedValue(result !== null, resultDelayMs);

  return isResultVisible ? (
    <ResultComponent level={level} result={result} saveState={saveState} onRestart={onRestart} />
  ) : (
    <PlayComponent level={level} onFinish={finishGame} onRestart={onRestart} />
  );
}

/**
 * Renders `PlayComponent` until it calls `onFinish`, saves the score, and renders
 * `ResultComponent` after `resultDelayMs`. `onRestart` or a new `level` resets both.
 */
export function GameFlow({ level, ...attemptProps }) {
  const [restartCount, setRestartCount] = useState(0);

  return (
    <Attempt
      key={`${level}-${restartCount}`}
      level={level}
      onRestart={() => setRestartCount(restartCount + 1)}
      {...attemptProps}
    />
  );
}
