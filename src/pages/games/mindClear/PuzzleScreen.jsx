import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { SegmentedProgressBar } from '../../../shared/components/ProgressBar';
import { Screen } from '../../../shared/components/Screen';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { findSector, TUTORIAL_TEXTS } from '../../../shared/content/mindClear';
import { listSolutionMoves } from '../../../shared/domain/games/mindClearBoard';
import { TUTORIAL_LEVEL } from '../../../shared/domain/games/mindClearLevels';
import { useKeepAwake } from '../../../shared/hooks/useKeepAwake';
import { colors } from '../../../shared/theme';
import { GameHeader } from '../GameHeader';
import { PauseSheet } from '../PauseSheet';
import { Readout } from '../Readout';
import { useAutoPause } from '../useAutoPause';
import { Board } from './Board';
import { usePuzzle } from './usePuzzle';

function PuzzleStatus({ moveCount, moveTarget, power: { litLampCount, lampCount } }) {
  return (
    <Stack gap="sm">
      <Row>
        <Readout label="Moves" value={moveCount} />
        <Readout
          label="Lamps"
          value={`${litLampCount}/${lampCount}`}
          color="amber"
          align="center"
        />
        <Readout label="Target" value={moveTarget} align="flex-end" />
      </Row>
      <SegmentedProgressBar filledCount={litLampCount} segmentCount={lampCount} color="amber" />
    </Stack>
  );
}

function MoveButton(buttonProps) {
  return <Button variant="secondary" isCompact style={styles.button} {...buttonProps} />;
}

export function PuzzleScreen({ level, onFinish, onRestart }) {
  const { board, power, moveCount, moveTarget, canUndo, makeMove, undoStep, resetBoard } =
    usePuzzle(level, onFinish);
  const [isPaused, setIsPaused] = useState(false);
  const isInProgress = moveCount > 0 && !power.isSolved;
  const isTutorial = level === TUTORIAL_LEVEL;
  const highlightedIndex = isTutorial ? listSolutionMoves(board)[0] : undefined;
  const pauseGame = () => setIsPaused(true);
  useAutoPause(isInProgress && !isPaused, pauseGame);
  useKeepAwake();

  return (
    <>
      <Screen
        glow="blue"
        header={<GameHeader title={`Level ${level}`} onPause={pauseGame} />}
        footer={
          <Row>
            <MoveButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={undoStep} />
            <MoveButton
              label="Restart"
              icon={RotateCcw}
              disabled={!isInProgress}
              onPress={resetBoard}
            />
          </Row>
        }
      >
        <PuzzleStatus moveCount={moveCount} moveTarget={moveTarget} power={power} />
        <Board
          board={board}
          power={power}
          color={colors[findSector(level).color]}
          highlightedIndex={highlightedIndex}
          onTilePress={makeMove}
        />
        {isTutorial && (
          <Text variant="bodyStrong" align="center">
            {TUTORIAL_TEXTS[power.isSolved ? 'solved' : board.tiles[highlightedIndex].kind]}
          </Text>
        )}
      </Screen>
      {isPaused && (
        <PauseSheet
          message="Leaving resets this puzzle."
          onResume={() => setIsPaused(false)}
          onRestart={onRestart}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
