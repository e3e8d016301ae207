import { act, screen } from '@testing-library/react-native';

import { buildDiagnosticRun } from '../../../test/factories/diagnosticRuns';
import { buildProfile } from '../../../test/factories/profiles';
import { playDiagnosticRun, startDiagnosticRun } from '../../../test/flows/playDiagnostics';
import { queryButton } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';

const MAX_RUN_SECONDS = 75;

function renderAppWithRuns(diagnosticRuns = []) {
  return renderApp({ records: { profile: buildProfile(), diagnosticRuns } });
}

/** Advances in steps, because each phase schedules the next one only after it renders. */
async function advanceToButton(name) {
  for (let elapsedSeconds = 0; queryButton(name) === null; elapsedSeconds += 1) {
    if (elapsedSeconds === MAX_RUN_SECONDS) {
      throw new Error(`The button "${name}" did not appear within ${MAX_RUN_SECONDS} s`);
    }
    await advanceTimers(1000);
  }
}

test('keeps the display on during a run', async () => {
  const { services } = await renderAppWithRuns();

  await startDiagnosticRun();

  expect(services.keepAwake.isActive).toBe(true);
});

test('explains why a run without responses is not counted', async () => {
  await renderAppWithRuns();
  await startDiagnosticRun();

  await advanceToButton('Try again');

  expect(screen.getByText('A check needs 30 correct taps. This run had 0.')).toBeOnTheScreen();
});

test('does not show the previous miss below a triangle', async () => {
  await renderAppWithRuns();
  await startDiagnosticRun();
  await advanceToButton('Triangle');
  await advanceToButton('Circle');

  await advanceToButton('Triangle');

  expect(screen.queryByText('Missed')).not.toBeOnTheScreen();
});

describe('a second run on one date', () => {
  test('is labeled practice', async () => {
    await renderAppWithRuns([buildDiagnosticRun()]);

    await playDiagnosticRun();

    expect(screen.getByText('Practice · not counted')).toBeOnTheScreen();
  });

  test('is not stored', async () => {
    const countedRun = buildDiagnosticRun();
    const app = await renderAppWithRuns([countedRun]);

    await playDiagnosticRun();

    expect((await app.readRecords()).diagnosticRuns).toEqual([countedRun]);
  });
});

describe('an interrupted run', () => {
  test.each(['inactive', 'background'])('is discarded in app state "%s"', async appState => {
    const { services } = await renderAppWithRuns();
    await startDiagnosticRun();

    await act(async () => services.appState.setState(appState));

    expect(screen.getByRole('heading', { name: 'Run discarded' })).toBeOnTheScreen();
  });

  test('restarts from the first countdown', async () => {
    const app = await renderAppWithRuns();
    await startDiagnosticRun();
    await advanceTimers(5000);
    await app.suspendApp(1000);

    await pressButton('Try again');

    expect(screen.getByRole('timer', { name: 'Starts in 4' })).toBeOnTheScreen();
  });

  test('is reported as discarded when its page closes', async () => {
    await renderAppWithRuns();
    await startDiagnosticRun();

    await pressButton('Close');

    expect(screen.getByRole('alert')).toHaveTextContent('Run discarded. Nothing was saved.');
  });
});

describe('a completed run', () => {
  test('is not reported as discarded when its page closes', async () => {
    await renderAppWithRuns();
    await playDiagnosticRun();

    await pressButton('Done');

    expect(screen.queryByText(/discarded/)).not.toBeOnTheScreen();
  });

  test('can be saved again after a failed write', async () => {
    const app = await renderAppWithRuns();
    app.services.storage.failCalls(['setMany']);
    await playDiagnosticRun();
    app.services.storage.clearFailures();

    await pressButton('Save result');

    expect((await app.readRecords()).diagnosticRuns).toMatchObject([
      { date: '2027-01-08', accuracy: 1 },
    ]);
  });
});
