import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../shared/components/Button';
import { Stat } from '../../../shared/components/StatGroup';
import { findSector } from '../../../shared/content/mindClear';
import { LEVEL_COUNT } from '../../../shared/domain/games/mindClearLevels';
import { colors } from '../../../shared/theme';
import { GameResultScreen } from '../GameResultScreen';
import { NextButton } from '../NextButton';
import { BoardDrawing } from './BoardDrawing';
import { useOpenLevel } from './useOpenLevel';

export function PuzzleResultScreen({ level, result, saveState, onRestart }) {
  const navigation = useNavigation();
  const { openLevel, isLevelLocked } = useOpenLevel();
  const { board, score, moveTarget } = result;

  return (
    <GameResultScreen
      title={`Level ${level}`}
      illustration={<BoardDrawing board={board} color={colors[findSector(level).color]} />}
      heading="Power restored"
      message={
        score <= moveTarget
          ? 'Every lamp lit, within the target.'
          : `Finish in ${moveTarget} moves for three stars.`
      }
      result={result}
      saveState={saveState}
      actions={
        <>
          {level < LEVEL_COUNT ? (
            <NextButton
              label="Next level"
              isLocked={isLevelLocked(level + 1)}
              onPress={() => openLevel(level + 1)}
            />
          ) : (
            <Button label="Back to the map" onPress={navigation.goBack} />
          )}
          <Button label="Play again" variant="text" onPress={onRestart} />
        </>
      }
    >
      <Stat value={score} label="moves" color="primary" />
      <Stat value={moveTarget} label="target" />
    </GameResultScreen>
  );
}
