import {
  DOWN,
  getOpenDirections,
  getPowerState,
  getStarCount,
  LEFT,
  listSolutionMoves,
  RIGHT,
  rotateTile,
  UP,
} from './mindClearBoard';

/** Each tile of `rows` is `[kind, ports, turnCount]`. */
function buildBoard(...rows) {
  const tiles = rows.flat().map(([kind, ports, turnCount = 0]) => ({ kind, ports, turnCount }));
  return { columnCount: rows[0].length, rowCount: rows.length, tiles };
}

const SOURCE = ['source', [RIGHT]];

test('rotates a tile clockwise', () => {
  const board = rotateTile(buildBoard([['corner', [UP, RIGHT]]]), 0);

  expect(getOpenDirections(board.tiles[0])).toEqual([RIGHT, DOWN]);
});

test('powers a lamp that faces the source', () => {
  expect(getPowerState(buildBoard([SOURCE, ['lamp', [LEFT]]])).litLampCount).toBe(1);
});

test('does not power a lamp that faces away', () => {
  expect(getPowerState(buildBoard([SOURCE, ['lamp', [UP]]])).litLampCount).toBe(0);
});

test('does not carry power from the end of a row to the next row', () => {
  expect(getPowerState(buildBoard([SOURCE], [['lamp', [LEFT]]])).litLampCount).toBe(0);
});

test('accepts an arrangement other than the generated one if it powers every lamp', () => {
  const board = buildBoard(
    [
      ['source', [RIGHT], 1],
      ['corner', [DOWN, LEFT]],
    ],
    [
      ['lamp', [RIGHT], -1],
      ['corner', [UP, LEFT]],
    ],
  );

  expect(getPowerState(board).isSolved).toBe(true);
});

test.each([
  ['straight', [UP, DOWN], -1, 1],
  ['straight', [UP, DOWN], 2, 0],
  ['corner', [UP, RIGHT], -3, 3],
  ['corner', [UP, RIGHT], 5, 3],
])('solves a %s with ports %j at turn count %i in %i moves', (kind, ports, turnCount, expected) => {
  expect(listSolutionMoves(buildBoard([[kind, ports, turnCount]]))).toHaveLength(expected);
});

test.each([
  [20, 3],
  [21, 2],
  [30, 2],
  [31, 1],
])('rates %i moves against a target of 20 with %i stars', (moveCount, expected) => {
  expect(getStarCount(moveCount, 20)).toBe(expected);
});
