import { createRange } from '../../utils/arrays';
import { createSeededRandom } from '../../utils/random';
import {
  DIRECTIONS,
  getNeighborIndex,
  getOppositeDirection,
  getRotationCount,
} from './mindClearBoard';

// A tile with four ports would look the same at every rotation.
const MAX_PORT_COUNT = 3;

function removeRandomItem(items, getRandom) {
  return items.splice(Math.floor(getRandom() * items.length), 1)[0];
}

/** Returns the ports of each tile in a random spanning tree of `grid` (Prim's algorithm). */
function generateSpanningTree(grid, sourceIndex, getRandom) {
  const portsByTile = createRange(grid.columnCount * grid.rowCount).map(() => []);
  const listEdges = tileIndex => DIRECTIONS.map(direction => ({ tileIndex, direction }));
  const frontier = listEdges(sourceIndex);

  while (frontier.length > 0) {
    const { tileIndex, direction } = removeRandomItem(frontier, getRandom);
    const neighborIndex = getNeighborIndex(grid, tileIndex, direction);
    if (
      neighborIndex !== null &&
      portsByTile[neighborIndex].length === 0 &&
      portsByTile[tileIndex].length < MAX_PORT_COUNT
    ) {
      portsByTile[tileIndex].push(direction);
      portsByTile[neighborIndex].push(getOppositeDirection(direction));
      frontier.push(...listEdges(neighborIndex));
    }
  }
  return portsByTile;
}

function getTileKind(ports) {
  if (ports.length === 2) {
    return getRotationCount({ ports }) === 2 ? 'straight' : 'corner';
  }
  return ports.length === 1 ? 'lamp' : 'junction';
}

/** Returns the solvable board of `seed`, with `scrambledCount` tiles rotated out of position. */
export function generateBoard({ columnCount, rowCount, scrambledCount, seed }) {
  const getRandom = createSeededRandom(seed);
  const sourceIndex = Math.floor(rowCount / 2) * columnCount + Math.floor(columnCount / 2);
  const tiles = generateSpanningTree({ columnCount, rowCount }, sourceIndex, getRandom).map(
    (ports, index) => ({
      kind: index === sourceIndex ? 'source' : getTileKind(ports),
      ports,
      turnCount: 0,
    }),
  );

  const unscrambledTiles = [...tiles];
  for (let count = 0; count < scrambledCount; count += 1) {
    const tile = removeRandomItem(unscrambledTiles, getRandom);
    tile.turnCount = -Math.ceil(getRandom() * (getRotationCount(tile) - 1));
  }
  return { columnCount, rowCount, tiles };
}
