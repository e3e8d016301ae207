import { G, Rect } from 'react-native-svg';

import { Drawing, getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { getPowerState, getTilePosition } from '../../../shared/domain/games/mindClearBoard';
import { colors } from '../../../shared/theme';
import { Conduit, TILE_UNITS } from './Conduit';

/** A motionless `board`, scaled to fit its parent, or tilted and covering it if `isCropped`. */
export function BoardDrawing({ board, color, isCropped = false }) {
  const { columnCount, rowCount, tiles } = board;
  const { depths } = getPowerState(board);

  return (
    <Drawing
      viewBox={getCenteredViewBox(columnCount * TILE_UNITS, rowCount * TILE_UNITS)}
      preserveAspectRatio={isCropped ? 'xMidYMid slice' : 'xMidYMid meet'}
    >
      <G transform={isCropped ? 'rotate(-10) scale(1.1)' : 'scale(0.9)'}>
        {tiles.map(({ kind, ports, turnCount }, index) => {
          const { column, row } = getTilePosition(board, index);
          const x = (column - (columnCount - 1) / 2) * TILE_UNITS;
          const y = (row - (rowCount - 1) / 2) * TILE_UNITS;
          return (
            <G key={index} transform={`translate(${x} ${y}) rotate(${turnCount * 90})`}>
              <Rect x={-47} y={-47} width={94} height={94} rx={18} fill={colors.surface} />
              <Conduit kind={kind} ports={ports} isPowered={depths.has(index)} color={color} />
            </G>
          );
        })}
      </G>
    </Drawing>
  );
}
