import { SECTORS } from '../../content/mindClear';
import { createInclusiveRange, splitIntoChunks } from '../../utils/arrays';
import { getOpenDirections, getPowerState, listSolutionMoves, rotateTile } from './mindClearBoard';
import { createLevelBoard, getMoveTarget, getSuggestedLevel, LEVEL_COUNT } from './mindClearLevels';

const LEVELS = createInclusiveRange(1, LEVEL_COUNT);
const GLYPHS = {
  U: '╵',
  R: '╶',
  D: '╷',
  L: '╴',
  UR: '└',
  RD: '┌',
  DL: '┐',
  UL: '┘',
  UD: '│',
  RL: '─',
  URD: '├',
  RDL: '┬',
  UDL: '┤',
  URL: '┴',
};

function formatRows({ tiles, columnCount }) {
  const glyphs = tiles.map(
    tile =>
      GLYPHS[
        getOpenDirections(tile)
          .map(direction => 'URDL'[direction])
          .join('')
      ],
  );
  return splitIntoChunks(glyphs, columnCount).map(row => row.join(''));
}

test('has 60 levels, all on the map', () => {
  expect([LEVEL_COUNT, SECTORS.at(-1).lastLevel]).toEqual([60, 60]);
});

test('starts no level solved', () => {
  expect(LEVELS.filter(level => getPowerState(createLevelBoard(level)).isSolved)).toEqual([]);
});

test.each(LEVELS)('solves level %i within its move target', level => {
  const board = createLevelBoard(level);
  const moves = listSolutionMoves(board).slice(0, getMoveTarget(board));

  const { isSolved, depths } = getPowerState(moves.reduce(rotateTile, board));

  expect(isSolved).toBe(true);
  expect(depths.size).toBe(board.tiles.length);
});

test('gives every level its own layout', () => {
  expect(new Set(LEVELS.map(level => formatRows(createLevelBoard(level)).join())).size).toBe(60);
});

test('never scrambles fewer tiles than in the previous level', () => {
  const counts = LEVELS.map(level => new Set(listSolutionMoves(createLevelBoard(level))).size);

  expect(counts).toEqual([...counts].sort((first, second) => first - second));
});

test('scrambles 3 tiles in the first level and 42 in the last', () => {
  const counts = LEVELS.map(level => new Set(listSolutionMoves(createLevelBoard(level))).size);

  expect([counts[0], counts.at(-1)]).toEqual([3, 42]);
});

test.each([
  [2, ['┌│┘', '┌┐╷', '╷┴╴']],
  [15, ['╷│┌╵', '╷│┬─', '┌╶┤├', '─╵└─', '┌││┘']],
  [60, ['┘┴╶╴│┘', '╴┤┤┴╷─', '╷┴╴┴╵─', '┐┌╶┤┴└', '╷╴├┴┤┌', '╷┘╷├──', '╵┬│└╷╷']],
])('keeps the released layout of level %i', (level, expectedRows) => {
  expect(formatRows(createLevelBoard(level))).toEqual(expectedRows);
});

test('suggests the first uncleared level', () => {
  expect(getSuggestedLevel({ 1: { starCount: 1 }, 3: { starCount: 3 } }, 60)).toBe(2);
});

test('suggests the level with the fewest stars once all are cleared', () => {
  const bestByLevel = Object.fromEntries(LEVELS.map(level => [level, { starCount: 3 }]));

  expect(getSuggestedLevel({ ...bestByLevel, 41: { starCount: 2 } }, 60)).toBe(41);
});

test('suggests no locked level', () => {
  expect(getSuggestedLevel({ 1: { starCount: 3 }, 2: { starCount: 2 } }, 2)).toBe(2);
});
