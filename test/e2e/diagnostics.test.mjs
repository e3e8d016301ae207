import assert from 'node:assert/strict';
import { test } from 'node:test';

import { playRunUntil, startDiagnosticRun } from '../../dev/browser/diagnosticActions.mjs';
import { launchPreview } from '../../dev/browser/launchPreview.mjs';

test('measures a run that is played to the end with the mouse', async context => {
  const preview = await launchPreview();
  context.after(() => preview.close());
  const app = await preview.openApp({ fixture: 'diagnostics-calibrated' });
  await startDiagnosticRun(app);

  await playRunUntil(app, app.getByRole('button', 'Done'), 400);

  assert.ok(await app.getByRole('heading', 'Within your range').isVisible());
  assert.match(await app.getByRole('img', /^Reaction time/).textContent(), /400 ms$/);
  assert.match(await app.getByRole('img', /^Accuracy/).textContent(), /%100%$/);
  assert.deepEqual(app.pageErrors, []);
});
