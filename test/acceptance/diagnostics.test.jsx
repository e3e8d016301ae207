import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/shared/utils/calendar';
import { buildDiagnosticHistory } from '../factories/diagnosticRuns';
import { buildProfile } from '../factories/profiles';
import { playDiagnosticRun } from '../flows/playDiagnostics';
import { renderApp } from '../support/renderApp';

function getVerdictTitle() {
  return screen.getByRole('heading', { name: /^(Calibrating|Within|Clearly)/ }).props.children;
}

test('calibrates for 7 daily runs and gives the first verdict on the 8th', async () => {
  const app = await renderApp({ records: { profile: buildProfile() } });
  const titles = [];

  while (titles.length < 8) {
    await playDiagnosticRun();
    titles.push(getVerdictTitle());
    await app.restartApp(MS_PER_DAY);
  }

  expect(titles.slice(5)).toEqual(['Calibrating (6/7)', 'Calibrating (7/7)', 'Within your range']);
});

test('rates an 8th run that is much slower than the first 7 as outside', async () => {
  const diagnosticRuns = buildDiagnosticHistory(Array(7).fill(170));
  await renderApp({ records: { profile: buildProfile(), diagnosticRuns } });

  await playDiagnosticRun();

  expect(getVerdictTitle()).toBe('Clearly outside');
});
