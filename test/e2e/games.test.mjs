import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  followTutorial,
  openCourse,
  openGame,
  trackTarget,
} from '../../dev/browser/gameActions.mjs';
import { launchPreview } from '../../dev/browser/launchPreview.mjs';

const preview = await launchPreview();

after(() => preview.close());

async function getLabelAfterRestart(app, gameTitle, buttonName) {
  await app.restartApp();
  await openGame(app, gameTitle);
  return app.getByRole('button', buttonName).getAttribute('aria-label');
}

test('earns three Tracing stars by dragging along the drawn target', async () => {
  const app = await preview.openApp({ fixture: 'day-0' });
  await openCourse(app, 'Low orbit');

  await trackTarget(app, 29_400);
  await app.page.clock.resume();
  await app.waitForText('Course cleared');
  await app.page.mouse.up();

  assert.match(
    await getLabelAfterRestart(app, 'Tracing', /^Low orbit, /),
    /Best [\d,]+, 3 of 3 stars$/,
  );
  assert.deepEqual(app.pageErrors, []);
});

test('clears the first Mind Clear level by pressing its tiles', async () => {
  const app = await preview.openApp({ fixture: 'day-0' });
  await openGame(app, 'Mind Clear');
  await app.pressButton('Play level 1');

  await followTutorial(app);
  await app.waitForText('Power restored');

  assert.equal(
    await getLabelAfterRestart(app, 'Mind Clear', /^Level 1, /),
    'Level 1, 3 of 3 stars, best 4 moves',
  );
  assert.deepEqual(app.pageErrors, []);
});

test('fits the largest board on a 320-point screen with tiles of 44 points or more', async () => {
  const app = await preview.openApp({
    fixture: 'premium-day-0',
    viewport: { width: 320, height: 568 },
  });
  await openGame(app, 'Mind Clear');
  await app.pressRadio('46–60');

  await app.pressButton(/^Level 60, /);

  const tile = await app.getByRole('button', /^Row 7, column 6, /).boundingBox();
  const undoButton = await app.getByRole('button', 'Undo').boundingBox();
  assert.ok(tile.width >= 44 && tile.height >= 44);
  assert.ok(tile.x + tile.width <= 320 && tile.y + tile.height <= undoButton.y);
});
