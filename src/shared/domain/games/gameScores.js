import { sumBy } from '../../utils/arrays';

/** Tracing scores are points, so higher is better; Mind Clear scores are moves, so lower is. */
export function isBetterScore(game, score, otherScore) {
  return game === 'tracing' ? score > otherScore : score < otherScore;
}

/** Returns the best `{ score, starCount }` of `game` by level number, and their totals. */
export function summarizeGameScores(gameScores, game) {
  const bestByLevel = {};
  for (const { level, score, starCount } of gameScores.filter(record => record.game === game)) {
    const best = bestByLevel[level] ?? { score, starCount };
    bestByLevel[level] = {
      score: isBetterScore(game, score, best.score) ? score : best.score,
      starCount: Math.max(starCount, best.starCount),
    };
  }
  const bestResults = Object.values(bestByLevel);
  return {
    bestByLevel,
    clearedCount: bestResults.filter(best => best.starCount > 0).length,
    starCount: sumBy(bestResults, best => best.starCount),
  };
}
