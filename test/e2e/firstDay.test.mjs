import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { launchPreview } from '../../dev/browser/launchPreview.mjs';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../dev/timeUnits.mjs';

const preview = await launchPreview();

after(() => preview.close());

async function completeOnboarding(app) {
  await app.pressButton('Get started');
  await app.pressRadio(/^Cigarettes/);
  await app.pressButton('Continue');
  await app.enterText('Cigarettes a day', '10');
  await app.pressButton('Continue');
  await app.enterText('Price per pack', '10');
  await app.pressButton('Continue');
  await app.waitForText('Cold turkey');
  await app.pressButton('Continue');
  await app.pressButton('Finish setup');
  await app.waitForText('Saved so far');
}

async function slipAfterSos(app) {
  await app.pressButton('SOS');
  await app.pressButton('Not sure, pick for me');
  await app.waitForText('Breathe in');
  await app.advanceClock(5 * MS_PER_MINUTE);
  await app.pressButton('I slipped');
  await app.waitForText('Course correction');
  await app.pressCheckbox('Coffee');
  await app.pressButton(/^Pin “/);
}

test('keeps the profile after a reload', async () => {
  const app = await preview.openApp();
  await completeOnboarding(app);
  await app.advanceClock(2 * MS_PER_DAY);

  await app.restartApp();

  assert.equal(await app.getByRole('heading', /^Day /).textContent(), 'Day\u00A02');
  assert.deepEqual(app.pageErrors, []);
});

test('keeps a slip from SOS after a reload', async () => {
  const app = await preview.openApp();
  await completeOnboarding(app);
  await slipAfterSos(app);

  await app.restartApp();
  await app.pressTab('Log');

  assert.match(await app.getByRole('button', /1 cigarette/).textContent(), /Coffee/);
  assert.deepEqual(app.pageErrors, []);
});
