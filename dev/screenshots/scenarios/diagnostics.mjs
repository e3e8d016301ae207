import {
  advanceRunUntil,
  playRunUntil,
  startDiagnosticRun,
} from '../../browser/diagnosticActions.mjs';

const openDiagnostics = app => app.pressButton(/^Diagnostics/);
const playToResult = (app, reactionMs = 394) =>
  playRunUntil(app, app.getByRole('heading', 'Result'), reactionMs);
const advanceToButton = name => app => advanceRunUntil(app, app.getByRole('button', name));

function buildRunScenario(name, continueRun, fixture = 'diagnostics-calibrated') {
  return {
    name,
    fixture,
    async run(app) {
      await startDiagnosticRun(app);
      await continueRun?.(app);
    },
  };
}

export const SCENARIOS = [
  { name: 'diagnostics-start-first', fixture: 'day-0', run: openDiagnostics },
  {
    name: 'diagnostics-start-calibrating',
    fixture: 'diagnostics-calibrating',
    run: openDiagnostics,
  },
  { name: 'diagnostics-start-done', fixture: 'diagnostics-slow-today', run: openDiagnostics },
  {
    name: 'diagnostics-start-history',
    fixture: 'diagnostics-calibrated',
    run: openDiagnostics,
    scrollToText: 'Recent checks',
  },
  { name: 'diagnostics-tile', fixture: 'diagnostics-slow-today', scrollToText: 'Diagnostics' },
  buildRunScenario('diagnostics-run-countdown'),
  buildRunScenario('diagnostics-run-target', advanceToButton('Circle')),
  buildRunScenario('diagnostics-run-decoy', advanceToButton('Triangle')),
  buildRunScenario('diagnostics-interrupted', app => app.advanceClock(0)),
  buildRunScenario('diagnostics-too-few-responses', advanceToButton('Try again')),
  buildRunScenario('diagnostics-result-inside', playToResult),
  buildRunScenario('diagnostics-result-better', app => playToResult(app, 320)),
  buildRunScenario('diagnostics-result-save-failed', async app => {
    await app.failWrites();
    await playToResult(app);
    // The toast's position depends on the footer's layout event, which needs timers.
    await app.page.clock.resume();
  }),
  buildRunScenario('diagnostics-result-calibrating', playToResult, 'diagnostics-calibrating'),
  buildRunScenario('diagnostics-result-practice', playToResult, 'diagnostics-slow-today'),
];
