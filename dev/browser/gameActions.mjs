const TRACKING_STEP_MS = 100;
const TUTORIAL_MOVE_COUNT = 4;

export async function openGame(app, title) {
  await app.pressButton('Games');
  await app.pressButton(new RegExp(`^${title}, `));
}

export async function openCourse(app, name) {
  await openGame(app, 'Tracing');
  await app.pressButton(new RegExp(`^${name}, `));
  await app.waitForText('Hold the comet to start');
}

export async function followTutorial(app) {
  for (let moveCount = 0; moveCount < TUTORIAL_MOVE_COUNT; moveCount += 1) {
    await app.pressButton(/, outlined$/);
  }
}

async function moveToTarget(page) {
  const { x, y, width, height } = await page.getByTestId('tracing-target').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
}

/**
 * Holds the mouse on the drawn target for `durationMs`. The page's clock advances only between
 * mouse moves, so machine speed has no effect, and it stays paused afterwards.
 */
export async function trackTarget(app, durationMs) {
  const { page } = app;
  await app.pauseClock();
  await page.clock.fastForward(TRACKING_STEP_MS);
  await moveToTarget(page);
  await page.mouse.down();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TRACKING_STEP_MS) {
    await page.clock.fastForward(TRACKING_STEP_MS);
    await moveToTarget(page);
  }
}
