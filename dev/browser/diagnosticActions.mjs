// The page's clock is paused and advanced in steps, so results do not depend on machine speed.

const STEP_MS = 400;
const MAX_STEP_COUNT = 400;

/** Opens Diagnostics from the Home tab and starts a run on a paused clock. */
export async function startDiagnosticRun(app) {
  await app.page.clock.install();
  await app.pressButton(/^Diagnostics/);
  await app.getByRole('button', /^Start /).waitFor();
  await app.pauseClock();
  await app.pressButton(/^Start /);
  await app.waitForText('Get ready');
}

/** Resolves after the tasks that React has queued on its own MessageChannel. */
function waitForRender(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve();
        port2.postMessage(null);
      }),
  );
}

/** Advances the run until `locator` is visible, and awaits `onStep` before each step. */
export async function advanceRunUntil({ page }, locator, onStep) {
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
    if (await locator.isVisible()) {
      return;
    }
    await onStep?.();
    await page.clock.fastForward(STEP_MS);
    await waitForRender(page);
  }
  throw new Error(`${locator} was not visible after ${MAX_STEP_COUNT} steps of ${STEP_MS} ms`);
}

/** Presses the mouse on each circle `reactionMs` after it appears, until `locator` is visible. */
export function playRunUntil(app, locator, reactionMs) {
  const { page } = app;
  const circle = app.getByRole('button', 'Circle');

  return advanceRunUntil(app, locator, async () => {
    if (await circle.isVisible()) {
      const { x, y, width, height } = await circle.boundingBox();
      await page.clock.fastForward(reactionMs);
      await page.mouse.click(x + width / 2, y + height / 2);
      await waitForRender(page);
    }
  });
}
