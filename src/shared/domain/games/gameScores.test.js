import { buildGameScore } from '../../../../test/factories/gameScores';
import { isBetterScore, summarizeGameScores } from './gameScores';

function summarizeScores(game, overrides) {
  return summarizeGameScores(
    overrides.map(values => buildGameScore({ game, ...values })),
    game,
  );
}

test.each(['tracing', 'mindclear'])('does not count a tie as better in %s', game => {
  expect(isBetterScore(game, 10, 10)).toBe(false);
});

test('keeps the fewest moves of a Mind Clear level', () => {
  const summary = summarizeScores('mindclear', [{ score: 9 }, { score: 4 }, { score: 6 }]);

  expect(summary.bestByLevel[1].score).toBe(4);
});

test('keeps the most points and the most stars of a course, even from different runs', () => {
  const summary = summarizeScores('tracing', [
    { score: 900, starCount: 3 },
    { score: 1200, starCount: 2 },
  ]);

  expect(summary.bestByLevel[1]).toEqual({ score: 1200, starCount: 3 });
});

test('counts the stars of a replayed level once', () => {
  const summary = summarizeScores('mindclear', [
    { starCount: 2 },
    { starCount: 3 },
    { level: 2, starCount: 1 },
  ]);

  expect(summary.starCount).toBe(4);
});

test('does not count a course without a star as cleared', () => {
  expect(
    summarizeScores('tracing', [{ starCount: 0 }, { level: 2, starCount: 1 }]).clearedCount,
  ).toBe(1);
});

test('ignores the scores of the other game', () => {
  expect(summarizeScores('tracing', [{ game: 'mindclear' }]).bestByLevel).toEqual({});
});
