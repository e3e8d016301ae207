import { createInclusiveRange } from '../../utils/arrays';
import { DOWN, LEFT, listSolutionMoves, RIGHT, UP } from './mindClearBoard';
import { generateBoard } from './mindClearGenerator';

// Stored scores refer to levels by number, so a released level's layout must not change.
const TIERS = [
  { lastLevel: 4, columnCount: 3, rowCount: 3 },
  { lastLevel: 8, columnCount: 3, rowCount: 4 },
  { lastLevel: 12, columnCount: 4, rowCount: 4 },
  { lastLevel: 20, columnCount: 4, rowCount: 5 },
  { lastLevel: 30, columnCount: 5, rowCount: 5 },
  { lastLevel: 40, columnCount: 5, rowCount: 6 },
  { lastLevel: 50, columnCount: 6, rowCount: 6 },
  { lastLevel: 60, columnCount: 6, rowCount: 7 },
];

const TUTORIAL_BOARD = {
  columnCount: 3,
  rowCount: 3,
  tiles: [
    { kind: 'source', ports: [RIGHT], turnCount: 0 },
    { kind: 'straight', ports: [RIGHT, LEFT], turnCount: -1 },
    { kind: 'corner', ports: [DOWN, LEFT], turnCount: 0 },
    { kind: 'lamp', ports: [RIGHT], turnCount: 0 },
    { kind: 'junction', ports: [RIGHT, DOWN, LEFT], turnCount: 0 },
    { kind: 'junction', ports: [UP, DOWN, LEFT], turnCount: -2 },
    { kind: 'lamp', ports: [RIGHT], turnCount: -1 },
    { kind: 'corner', ports: [UP, LEFT], turnCount: 0 },
    { kind: 'lamp', ports: [UP], turnCount: 0 },
  ],
};

// Limits the early levels to `level + SCRAMBLED_COUNT_OFFSET` scrambled tiles.
const SCRAMBLED_COUNT_OFFSET = 3;
const MOVES_PER_SPARE_MOVE = 8;

export const TUTORIAL_LEVEL = 1;
export const LEVEL_COUNT = TIERS.at(-1).lastLevel;
/** The levels above this number need Premium. */
export const FREE_LEVEL_COUNT = 15;

/** Returns the starting board of `level`. The number of scrambled tiles rises with `level`. */
export function createLevelBoard(level) {
  if (level === TUTORIAL_LEVEL) {
    return TUTORIAL_BOARD;
  }
  const { lastLevel, columnCount, rowCount } = TIERS.find(tier => level <= tier.lastLevel);
  const scrambledCount = Math.min(
    level + SCRAMBLED_COUNT_OFFSET,
    columnCount * rowCount - Math.floor((lastLevel - level) / 2),
  );
  return generateBoard({ columnCount, rowCount, scrambledCount, seed: level });
}

/** Returns the most moves that earn three stars: the generated solution plus a few spare moves. */
export function getMoveTarget(startingBoard) {
  const moveCount = listSolutionMoves(startingBoard).length;
  return moveCount + Math.floor(moveCount / MOVES_PER_SPARE_MOVE);
}

/** Returns the first unlocked level with the fewest stars. An uncleared level has none. */
export function getSuggestedLevel(bestByLevel, unlockedLevelCount) {
  const starCounts = createInclusiveRange(1, unlockedLevelCount).map(
    level => bestByLevel[level]?.starCount ?? 0,
  );
  return starCounts.indexOf(Math.min(...starCounts)) + 1;
}

export function getUnlockedLevelCount(isPremium) {
  return isPremium ? LEVEL_COUNT : FREE_LEVEL_COUNT;
}
