import { getOpenDirections, getTilePosition } from '../../../shared/domain/games/mindClearBoard';

const DIRECTION_NAMES = ['up', 'right', 'down', 'left'];
const KIND_NAMES = {
  source: 'reactor',
  lamp: 'lamp',
  straight: 'straight',
  corner: 'corner',
  junction: 'junction',
};

/** Returns the text equivalent of a tile: "Row 1, column 2, corner, open up and left, powered". */
export function describeTile(board, tileIndex, isPowered) {
  const tile = board.tiles[tileIndex];
  const { column, row } = getTilePosition(board, tileIndex);
  const directionNames = getOpenDirections(tile).map(direction => DIRECTION_NAMES[direction]);

  return [
    `Row ${row + 1}`,
    `column ${column + 1}`,
    KIND_NAMES[tile.kind],
    `open ${directionNames.join(' and ')}`,
    isPowered ? 'powered' : 'no power',
  ].join(', ');
}
