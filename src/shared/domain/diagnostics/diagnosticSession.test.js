import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import {
  advanceDiagnosticSession,
  createDiagnosticSession,
  getCurrentTrial,
  recordTouch,
  summarizeResults,
} from './diagnosticSession';

const SEED = 1;

const isWaiting = session => session.phase === 'waiting';
const isFinished = session => session.phase === 'finished';
const isTargetShown = session => session.phase === 'stimulus' && !getCurrentTrial(session).isDecoy;
const isDecoyShown = session => session.phase === 'stimulus' && getCurrentTrial(session).isDecoy;

function endPhase(session) {
  return advanceDiagnosticSession(session, session.phaseEndsAt);
}

function touchStimulus(session, reactionMs) {
  const { positionIndex } = getCurrentTrial(session);
  return recordTouch(session, positionIndex, session.phaseStartedAt + reactionMs);
}

/** Runs a session until `isDone`, touching each target after `reactionMs` if it is still shown. */
function runSessionUntil(isDone, { seed = SEED, reactionMs = Infinity } = {}) {
  let session = createDiagnosticSession(seed, 0);
  while (!isDone(session)) {
    const isInTime = session.phaseStartedAt + reactionMs < session.phaseEndsAt;
    session =
      isTargetShown(session) && isInTime ? touchStimulus(session, reactionMs) : endPhase(session);
  }
  return session;
}

function getLastOutcome(session) {
  return session.results.at(-1).outcome;
}

describe('a touch', () => {
  test('is ignored during the countdown', () => {
    expect(recordTouch(createDiagnosticSession(SEED, 0), 0, 500).results).toEqual([]);
  });

  test('is a false start before the stimulus', () => {
    expect(getLastOutcome(touchStimulus(runSessionUntil(isWaiting), 200))).toBe('falseStart');
  });

  test.each([
    { reactionMs: 99, expected: 'falseStart' },
    { reactionMs: 100, expected: 'hit' },
  ])('is a $expected $reactionMs ms after the stimulus', ({ reactionMs, expected }) => {
    expect(getLastOutcome(touchStimulus(runSessionUntil(isTargetShown), reactionMs))).toBe(
      expected,
    );
  });

  test('is a miss at another position', () => {
    const session = runSessionUntil(isTargetShown);
    const otherIndex = getCurrentTrial(session).positionIndex === 0 ? 1 : 0;

    const nextSession = recordTouch(session, otherIndex, session.phaseStartedAt + 300);

    expect(getLastOutcome(nextSession)).toBe('miss');
  });

  test('is a false alarm on a decoy', () => {
    expect(getLastOutcome(touchStimulus(runSessionUntil(isDecoyShown), 300))).toBe('falseAlarm');
  });

  test('postpones a stimulus that has not appeared', () => {
    const session = runSessionUntil(isWaiting);

    expect(touchStimulus(session, 200).phaseEndsAt - session.phaseEndsAt).toBe(200);
  });
});

describe('a timeout', () => {
  test('is a miss on a target', () => {
    expect(getLastOutcome(endPhase(runSessionUntil(isTargetShown)))).toBe('miss');
  });

  test('is a correct rejection on a decoy', () => {
    expect(getLastOutcome(endPhase(runSessionUntil(isDecoyShown)))).toBe('correctRejection');
  });
});

describe('a whole session', () => {
  test('lasts 60 seconds plus two 4-second countdowns', () => {
    expect(runSessionUntil(isFinished, { reactionMs: 400 }).phaseEndsAt).toBe(68_000);
  });

  test('is counted with full accuracy at any steady reaction time up to 950 ms', () => {
    const property = fc.property(
      fc.nat(),
      fc.integer({ min: 100, max: 950 }),
      (seed, reactionMs) => {
        const { results } = runSessionUntil(isFinished, { seed, reactionMs });

        expect(summarizeResults(results).metrics).toEqual({
          meanReactionMs: reactionMs,
          accuracy: 1,
        });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('summarizeResults', () => {
  function buildHits([firstCount, secondCount]) {
    return [
      ...Array(firstCount).fill({ partIndex: 0, outcome: 'hit', reactionMs: 500 }),
      ...Array(secondCount).fill({ partIndex: 1, outcome: 'hit', reactionMs: 300 }),
    ];
  }

  test('weighs both parts equally in the mean reaction time', () => {
    expect(summarizeResults(buildHits([25, 5])).metrics.meanReactionMs).toBe(400);
  });

  test('counts only hits and correct rejections as accurate', () => {
    const otherResults = ['correctRejection', 'miss', 'falseStart', 'falseAlarm'].map(outcome => ({
      partIndex: 1,
      outcome,
    }));

    const { metrics } = summarizeResults([...buildHits([26, 10]), ...otherResults]);

    expect(metrics.accuracy).toBe(0.925);
  });

  test.each([
    [24, 5],
    [40, 4],
  ])('gives no metrics for %i and %i responses', (...responseCounts) => {
    expect(summarizeResults(buildHits(responseCounts))).toEqual({ responseCounts, metrics: null });
  });
});
