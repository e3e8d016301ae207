import { MAX_STAR_COUNT } from '../records/gameRecords';

// A board is `{ columnCount, rowCount, tiles }`, with its tiles in row-major order. A tile is
// `{ kind, ports, turnCount }`: `ports` are its open directions in the generated solution, and
// `turnCount` is its number of clockwise quarter turns from there, negative after scrambling.

export const UP = 0;
export const RIGHT = 1;
export const DOWN = 2;
export const LEFT = 3;
export const DIRECTIONS = [UP, RIGHT, DOWN, LEFT];

/** Unit vectors by direction. */
export const DIRECTION_VECTORS = [
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
];

const TWO_STAR_TARGET_RATIO = 1.5;

function rotateDirection(direction, turnCount) {
  return DIRECTIONS.at((direction + turnCount) % DIRECTIONS.length);
}

export function getOppositeDirection(direction) {
  return rotateDirection(direction, 2);
}

export function getTilePosition({ columnCount }, tileIndex) {
  return { column: tileIndex % columnCount, row: Math.floor(tileIndex / columnCount) };
}

/** Returns the index of the tile in `direction` from `tileIndex`, or null at the board's edge. */
export function getNeighborIndex(board, tileIndex, direction) {
  const position = getTilePosition(board, tileIndex);
  const column = position.column + DIRECTION_VECTORS[direction].x;
  const row = position.row + DIRECTION_VECTORS[direction].y;
  const isOnBoard = column >= 0 && column < board.columnCount && row >= 0 && row < board.rowCount;
  return isOnBoard ? row * board.columnCount + column : null;
}

/** Returns the directions in which `tile` is open at its current rotation, clockwise from UP. */
export function getOpenDirections({ ports, turnCount }) {
  return DIRECTIONS.filter(direction => ports.includes(rotateDirection(direction, -turnCount)));
}

/** Returns `board` with the tile at `tileIndex` rotated clockwise by a quarter turn. */
export function rotateTile(board, tileIndex) {
  const tiles = board.tiles.map((tile, index) =>
    index === tileIndex ? { ...tile, turnCount: tile.turnCount + 1 } : tile,
  );
  return { ...board, tiles };
}

/** Returns a Map from the index of each powered tile to its distance from the source, in tiles. */
function getPowerDepths(board) {
  const sourceIndex = board.tiles.findIndex(tile => tile.kind === 'source');
  const depths = new Map([[sourceIndex, 0]]);
  // A breadth-first search: Map iteration also visits the entries added during it.
  for (const [tileIndex, depth] of depths) {
    for (const direction of getOpenDirections(board.tiles[tileIndex])) {
      const neighborIndex = getNeighborIndex(board, tileIndex, direction);
      if (
        neighborIndex !== null &&
        !depths.has(neighborIndex) &&
        getOpenDirections(board.tiles[neighborIndex]).includes(getOppositeDirection(direction))
      ) {
        depths.set(neighborIndex, depth + 1);
      }
    }
  }
  return depths;
}

/** Any arrangement that powers every lamp is a solution. */
export function getPowerState(board) {
  const depths = getPowerDepths(board);
  const lampCount = board.tiles.filter(tile => tile.kind === 'lamp').length;
  const litLampCount = [...depths.keys()].filter(
    index => board.tiles[index].kind === 'lamp',
  ).length;
  return { depths, lampCount, litLampCount, isSolved: litLampCount === lampCount };
}

/** Returns how many distinct rotations `tile` has. */
export function getRotationCount(tile) {
  const [firstPort, secondPort] = tile.ports;
  return tile.ports.length === 2 && secondPort === getOppositeDirection(firstPort) ? 2 : 4;
}

/** Returns the tile index of each move that takes `board` to its generated solution. */
export function listSolutionMoves(board) {
  return board.tiles.flatMap((tile, tileIndex) => {
    const rotationCount = getRotationCount(tile);
    const moveCount = (rotationCount - (tile.turnCount % rotationCount)) % rotationCount;
    return Array(moveCount).fill(tileIndex);
  });
}

export function getStarCount(moveCount, moveTarget) {
  if (moveCount <= moveTarget) {
    return MAX_STAR_COUNT;
  }
  return moveCount <= moveTarget * TWO_STAR_TARGET_RATIO ? 2 : 1;
}
