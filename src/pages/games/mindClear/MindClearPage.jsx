import { GameFlow } from '../GameFlow';
import { PuzzleResultScreen } from './PuzzleResultScreen';
import { PuzzleScreen } from './PuzzleScreen';

// Long enough for the power animation to reach the last lamp.
const RESULT_DELAY_MS = 1000;

export function MindClearPage({ route }) {
  return (
    <GameFlow
      game="mindclear"
      level={route.params.level}
      resultDelayMs={RESULT_DELAY_MS}
      PlayComponent={PuzzleScreen}
      ResultComponent={PuzzleResultScreen}
    />
  );
}
