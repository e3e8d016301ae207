import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { launchPreview } from '../../dev/browser/launchPreview.mjs';
import { openPaywall } from '../../dev/browser/premiumActions.mjs';

const preview = await launchPreview();

after(() => preview.close());

test('keeps a purchase across a restart', async () => {
  const app = await preview.openApp({ fixture: 'day-0' });
  await openPaywall(app);
  await app.pressButton('Subscribe yearly');
  await app.pressButton('Done');

  await app.restartApp();
  await openPaywall(app);

  await app.waitForText('Premium is active');
  assert.deepEqual(app.pageErrors, []);
});
