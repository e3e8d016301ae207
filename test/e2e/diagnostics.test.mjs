import assert from 'node:assert/strict';
import { test } from 'node:test';

import { playRunUntil, startDiagnosticRun } from '../../dev/browser/diagnosticActions.mjs';
import { launchPreview } from '../../dev/browser/launchPreview.mjs';

const getChartLabel = (app, name) => app.getByRole('img', name).getAttribute('aria-label');

test('measures a run that is played to the end with the mouse', async context => {
  const preview = await launchPreview();
  context.after(() => preview.close());
  const app = await preview.openApp({ fixture: 'diagnostics-calibrated' });
  await startDiagnosticRun(app);

  await playRunUntil(app, app.getByRole('button', 'Done'), 400);

  assert.equal(
    await app.getByRole('heading', /^(Within|Clearly)/).textContent(),
    'Within your range',
  );
  assert.match(await getChartLabel(app, /^Reaction time/), /^Reaction time: 400 ms/);
  assert.match(await getChartLabel(app, /^Accuracy/), /^Accuracy: 100%/);
  assert.deepEqual(app.pageErrors, []);
});
