import {
  buildDiagnosticHistory,
  buildDiagnosticRun,
} from '../../../../test/factories/diagnosticRuns';
import { evaluateRun } from './diagnostics';

const HISTORY = buildDiagnosticHistory([300, 305, 295, 310, 290, 300, 302]);

test.each([1, 6, 7])('is calibrating on run %i', runNumber => {
  const evaluation = evaluateRun(buildDiagnosticRun(), HISTORY.slice(0, runNumber - 1));

  expect(evaluation).toEqual({ verdict: 'calibrating', calibrationCount: runNumber });
});

test.each([
  { meanReactionMs: 336, expected: 'inside' },
  { meanReactionMs: 337, expected: 'outside' },
  { meanReactionMs: 264, expected: 'inside' },
  { meanReactionMs: 263, expected: 'outside' },
])('rates $meanReactionMs ms on run 8 as $expected', ({ meanReactionMs, expected }) => {
  expect(evaluateRun(buildDiagnosticRun({ meanReactionMs }), HISTORY).verdict).toBe(expected);
});

test.each([
  { correctCount: 27, expected: 'inside' },
  { correctCount: 26, expected: 'outside' },
])('rates $correctCount of 30 correct on run 8 as $expected', ({ correctCount, expected }) => {
  const run = buildDiagnosticRun({ accuracy: correctCount / 30 });

  expect(evaluateRun(run, HISTORY).verdict).toBe(expected);
});

test('includes a bound that has a floating-point error', () => {
  const history = buildDiagnosticHistory(Array(7).fill(300), { accuracy: 0.8 });

  expect(evaluateRun(buildDiagnosticRun({ accuracy: 0.7 }), history).verdict).toBe('inside');
});

test('uses the measured MAD when it exceeds the minimum', () => {
  const history = buildDiagnosticHistory([300, 340, 360, 390, 410, 440, 460, 900]);

  expect(evaluateRun(buildDiagnosticRun(), history).ranges.meanReactionMs).toEqual({
    minimum: 300,
    maximum: 500,
  });
});

test('limits the baseline to the previous 30 runs', () => {
  const history = buildDiagnosticHistory([...Array(16).fill(500), ...Array(15).fill(300)]);

  expect(evaluateRun(buildDiagnosticRun(), history).ranges.meanReactionMs).toEqual({
    minimum: 200,
    maximum: 600,
  });
});

test('excludes a stored run and its successors from its own baseline', () => {
  expect(evaluateRun(HISTORY[2], HISTORY).calibrationCount).toBe(3);
});

test('does not advance calibration for a practice run', () => {
  const practiceRun = buildDiagnosticRun({ date: HISTORY[6].date });

  expect(evaluateRun(practiceRun, HISTORY)).toEqual({
    verdict: 'calibrating',
    calibrationCount: 7,
  });
});

test('limits the accuracy range to 1', () => {
  expect(evaluateRun(buildDiagnosticRun(), HISTORY).ranges.accuracy.maximum).toBe(1);
});
