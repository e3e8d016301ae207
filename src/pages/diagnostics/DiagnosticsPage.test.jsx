import { screen } from '@testing-library/react-native';

import { buildDiagnosticHistory, buildDiagnosticRun } from '../../../test/factories/diagnosticRuns';
import { buildProfile } from '../../../test/factories/profiles';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_HOUR } from '../../shared/utils/calendar';

async function openDiagnosticsAfterSlowRun() {
  const diagnosticRuns = [
    ...buildDiagnosticHistory(Array(7).fill(300)),
    buildDiagnosticRun({ meanReactionMs: 337 }),
  ];
  const app = await renderApp({ records: { profile: buildProfile(), diagnosticRuns } });
  await pressButton('Diagnostics, done today');
  return app;
}

test('says in which direction today’s run is outside the range', async () => {
  await openDiagnosticsAfterSlowRun();

  expect(screen.getByText(/^You were slower than your usual range\./)).toBeOnTheScreen();
});

test('states the value and the range in the chart’s text equivalent', async () => {
  await openDiagnosticsAfterSlowRun();

  expect(
    screen.getByRole('img', { name: /^Reaction time: 337 ms\. Your range: 264–336 ms\./ }),
  ).toBeOnTheScreen();
});

test('lists an earlier run with the verdict of its own day', async () => {
  await openDiagnosticsAfterSlowRun();

  expect(screen.getByText('Calibrating (7/7)')).toBeOnTheScreen();
});

test('offers a practice run once today’s run is counted', async () => {
  await openDiagnosticsAfterSlowRun();

  expect(screen.getByRole('button', { name: 'Start a practice run' })).toBeOnTheScreen();
});

test('offers a new check after local midnight', async () => {
  const app = await openDiagnosticsAfterSlowRun();

  await app.suspendApp(9 * MS_PER_HOUR);

  expect(screen.getByRole('button', { name: 'Start today’s check' })).toBeOnTheScreen();
});
