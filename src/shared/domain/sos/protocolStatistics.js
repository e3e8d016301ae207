import { sumBy } from '../../utils/arrays';
import { isSessionCompleted } from './sosOutcomes';

export const MIN_COMPLETED_COUNT_FOR_BEST = 3;

/**
 * Summarizes `sessions`. A session is completed when it passed or slipped. `successRate` is null
 * without a completed session, and `meanDrop` is null without one that has both ratings.
 */
export function calculateSessionStatistics(sessions) {
  const completedSessions = sessions.filter(isSessionCompleted);
  const ratedSessions = completedSessions.filter(
    session => session.before !== null && session.after !== null,
  );
  const completedCount = completedSessions.length;
  const passedCount = completedSessions.filter(session => session.outcome === 'passed').length;
  const totalDrop = sumBy(ratedSessions, session => session.before - session.after);

  return {
    passedCount,
    completedCount,
    abandonedCount: sessions.length - completedCount,
    successRate: completedCount === 0 ? null : passedCount / completedCount,
    meanDrop: ratedSessions.length === 0 ? null : totalDrop / ratedSessions.length,
  };
}

/** Returns `protocols`, each with the `statistics` of its sessions. */
export function attachStatistics(protocols, sosSessions) {
  const sessionsByProtocolId = new Map(protocols.map(protocol => [protocol.id, []]));
  sosSessions.forEach(session => sessionsByProtocolId.get(session.protocolId)?.push(session));
  return protocols.map(protocol => ({
    ...protocol,
    statistics: calculateSessionStatistics(sessionsByProtocolId.get(protocol.id)),
  }));
}

/** Laplace smoothing, so that 1 of 1 ranks below 7 of 8. */
function calculateScore({ statistics }) {
  return (statistics.passedCount + 1) / (statistics.completedCount + 2);
}

/** Orders the result of `attachStatistics`, most successful first. Ties keep their order. */
export function rankProtocols(protocols) {
  return [...protocols].sort((first, second) => calculateScore(second) - calculateScore(first));
}

/** Returns the top-ranked protocol with enough completed sessions and one passed, if any. */
export function findBestProtocol(protocols) {
  return rankProtocols(protocols).find(
    ({ statistics }) =>
      statistics.completedCount >= MIN_COMPLETED_COUNT_FOR_BEST && statistics.passedCount > 0,
  );
}
