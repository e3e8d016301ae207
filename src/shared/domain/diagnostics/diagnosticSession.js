import { createRange } from '../../utils/arrays';
import { MS_PER_SECOND } from '../../utils/calendar';
import { calculateMean } from '../../utils/numbers';
import { createSeededRandom } from '../../utils/random';

// A session is a run in progress. Each part starts in the 'countdown' phase and then alternates
// between 'waiting' and 'stimulus'; the last part ends in 'finished'. Every `now` is monotonic time.

export const TARGET_POSITION_COUNT = 7;
export const PART_DURATION_MS = 30 * MS_PER_SECOND;
export const MIN_RESPONSE_COUNT = 30;
export const MIN_PART_RESPONSE_COUNT = 5;
const COUNTDOWN_MS = 4 * MS_PER_SECOND;
const MIN_REACTION_MS = 100;
const TRIALS_PER_BLOCK = 4;

export const DIAGNOSTIC_PARTS = [
  {
    id: 'targets',
    minDelayMs: 250,
    maxDelayMs: 500,
    timeoutMs: 2000,
    positionCount: TARGET_POSITION_COUNT,
    hasDecoys: false,
  },
  {
    id: 'signals',
    minDelayMs: 600,
    maxDelayMs: 1800,
    timeoutMs: 1000,
    positionCount: 1,
    hasDecoys: true,
  },
];

/** Returns enough trials for the fastest valid responses. One decoy a block keeps runs comparable. */
function generateTrials({ minDelayMs, maxDelayMs, positionCount, hasDecoys }, getRandom) {
  const getRandomInteger = limit => Math.floor(getRandom() * limit);
  const blockCount = Math.ceil((PART_DURATION_MS / minDelayMs + 1) / TRIALS_PER_BLOCK);

  return createRange(blockCount).flatMap(() => {
    const decoyIndex = getRandomInteger(TRIALS_PER_BLOCK);
    return createRange(TRIALS_PER_BLOCK).map(index => ({
      delayMs: minDelayMs + getRandomInteger(maxDelayMs - minDelayMs),
      positionIndex: getRandomInteger(positionCount),
      isDecoy: hasDecoys && index === decoyIndex,
    }));
  });
}

function startPart(session, partIndex, now) {
  return {
    ...session,
    partIndex,
    trialIndex: 0,
    phase: 'countdown',
    phaseEndsAt: now + COUNTDOWN_MS,
    partEndsAt: now + COUNTDOWN_MS + PART_DURATION_MS,
  };
}

export function createDiagnosticSession(seed, now) {
  const getRandom = createSeededRandom(seed);
  const trialsByPart = DIAGNOSTIC_PARTS.map(part => generateTrials(part, getRandom));
  return startPart({ trialsByPart, results: [] }, 0, now);
}

export function getCurrentTrial({ trialsByPart, partIndex, trialIndex }) {
  return trialsByPart[partIndex][trialIndex];
}

function startPhase(session, { phase, durationMs }, now) {
  const phaseEndsAt = Math.min(now + durationMs, session.partEndsAt);
  return { ...session, phase, phaseStartedAt: now, phaseEndsAt };
}

function startWaiting(session, now) {
  const { delayMs } = getCurrentTrial(session);
  return startPhase(session, { phase: 'waiting', durationMs: delayMs }, now);
}

/** A trial whose stimulus has not appeared restarts, so continuous tapping never reaches one. */
function recordResult(session, result, now) {
  const { partIndex, trialIndex, phase, results } = session;
  return startWaiting(
    {
      ...session,
      trialIndex: phase === 'stimulus' ? trialIndex + 1 : trialIndex,
      results: [...results, { ...result, partIndex }],
    },
    now,
  );
}

/** Call at `session.phaseEndsAt`. A trial that the end of its part cuts short is not scored. */
export function advanceDiagnosticSession(session, now) {
  const { phase, phaseEndsAt, partIndex, partEndsAt } = session;
  if (phaseEndsAt === partEndsAt) {
    const isLastPart = partIndex === DIAGNOSTIC_PARTS.length - 1;
    return isLastPart ? { ...session, phase: 'finished' } : startPart(session, partIndex + 1, now);
  }
  if (phase === 'countdown') {
    return startWaiting(session, now);
  }
  if (phase === 'waiting') {
    return startPhase(
      session,
      { phase: 'stimulus', durationMs: DIAGNOSTIC_PARTS[partIndex].timeoutMs },
      now,
    );
  }
  const outcome = getCurrentTrial(session).isDecoy ? 'correctRejection' : 'miss';
  return recordResult(session, { outcome }, now);
}

function classifyTouch(session, positionIndex, now) {
  const trial = getCurrentTrial(session);
  const reactionMs = now - session.phaseStartedAt;
  if (session.phase === 'waiting' || reactionMs < MIN_REACTION_MS) {
    return { outcome: 'falseStart' };
  }
  if (trial.isDecoy) {
    return { outcome: 'falseAlarm' };
  }
  return positionIndex === trial.positionIndex
    ? { outcome: 'hit', reactionMs }
    : { outcome: 'miss' };
}

export function recordTouch(session, positionIndex, now) {
  if (session.phase === 'countdown' || session.phase === 'finished') {
    return session;
  }
  return recordResult(session, classifyTouch(session, positionIndex, now), now);
}

export function isCorrectResult({ outcome }) {
  return outcome === 'hit' || outcome === 'correctRejection';
}

/**
 * Returns `responseCounts`, the hits of each part, and `metrics`, which is null if they are too
 * few. The parts weigh equally in `meanReactionMs`, because reaching for a target takes longer.
 */
export function summarizeResults(results) {
  const reactionTimesByPart = DIAGNOSTIC_PARTS.map((_, partIndex) =>
    results
      .filter(result => result.partIndex === partIndex && result.outcome === 'hit')
      .map(result => result.reactionMs),
  );
  const responseCounts = reactionTimesByPart.map(reactionTimes => reactionTimes.length);
  if (
    reactionTimesByPart.flat().length < MIN_RESPONSE_COUNT ||
    Math.min(...responseCounts) < MIN_PART_RESPONSE_COUNT
  ) {
    return { responseCounts, metrics: null };
  }
  return {
    responseCounts,
    metrics: {
      meanReactionMs: Math.round(calculateMean(reactionTimesByPart.map(calculateMean))),
      accuracy: results.filter(isCorrectResult).length / results.length,
    },
  };
}
