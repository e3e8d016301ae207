import { memo } from 'react';

import { GradientFill } from '../../../shared/components/GradientFill';
import { generateBoard } from '../../../shared/domain/games/mindClearGenerator';
import { colors, gradients } from '../../../shared/theme';
import { BoardDrawing } from './BoardDrawing';

export const MindClearCover = memo(function MindClearCover() {
  const board = generateBoard({ columnCount: 7, rowCount: 5, scrambledCount: 1, seed: 87 });

  return (
    <>
      <GradientFill colors={gradients.accent} />
      <BoardDrawing board={board} color={colors.primary} isCropped />
    </>
  );
});
