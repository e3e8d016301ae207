import { followTutorial, openCourse, openGame, trackTarget } from '../../browser/gameActions.mjs';

/** The quarter turns that solve each tile of level 60, by row. */
const LAST_LEVEL_TURN_COUNTS = [
  [2, 2, 2, 2, 1, 3],
  [1, 2, 3, 2, 1, 1],
  [3, 3, 1, 1, 3, 1],
  [3, 2, 1, 2, 2, 3],
  [2, 2, 3, 3, 2, 1],
  [3, 3, 3, 2, 1, 1],
  [1, 2, 1, 3, 2, 2],
];

/** Holds the run at one instant while timers, which layout needs, keep firing. */
async function freezeRun({ page }) {
  const timestamp = await page.evaluate(() => {
    const monotonicTime = performance.now();
    window.previewControls.services.clock.getMonotonicTime = () => monotonicTime;
    return Date.now();
  });
  await page.clock.setFixedTime(timestamp);
  await page.clock.resume();
}

async function finishCourse(app, trackedMs) {
  await openCourse(app, 'Low orbit');
  await trackTarget(app, trackedMs);
  await app.page.clock.fastForward(30_000 - trackedMs);
  await app.page.clock.resume();
  await app.waitForText('on target');
}

async function openLevel(app, sectorLabel, level) {
  await openGame(app, 'Mind Clear');
  await app.pressRadio(sectorLabel);
  await app.pressButton(new RegExp(`^Level ${level}, `));
}

async function solveTutorial(app) {
  await openLevel(app, '1–15', 1);
  await followTutorial(app);
  await app.waitForText('moves');
}

function rotateTile({ page }, tileIndex, turnCount) {
  return page
    .getByLabel(/^Row \d/)
    .nth(tileIndex)
    .click({ clickCount: turnCount });
}

export const SCENARIOS = [
  { name: 'games-hub', fixture: 'games-played', run: app => app.pressButton('Games') },
  { name: 'games-hub-first-use', fixture: 'day-0', run: app => app.pressButton('Games') },
  { name: 'games-tracing-courses', fixture: 'games-played', run: app => openGame(app, 'Tracing') },
  {
    name: 'games-tracing-start',
    fixture: 'premium-day-0',
    run: app => openCourse(app, 'Wormhole'),
  },
  {
    name: 'games-tracing-running',
    fixture: 'day-0',
    async run(app) {
      await openCourse(app, 'Slingshot');
      await trackTarget(app, 6500);
      await freezeRun(app);
    },
  },
  {
    name: 'games-tracing-off-target',
    fixture: 'day-0',
    async run(app) {
      await openCourse(app, 'Slingshot');
      await trackTarget(app, 3000);
      await app.page.clock.fastForward(2000);
      await freezeRun(app);
    },
  },
  {
    name: 'games-tracing-paused',
    fixture: 'day-0',
    async run(app) {
      await openCourse(app, 'Low orbit');
      await app.pressButton('Pause');
    },
  },
  {
    name: 'games-tracing-new-best',
    fixture: 'games-played',
    run: app => finishCourse(app, 29_400),
  },
  { name: 'games-tracing-cleared', fixture: 'day-0', run: app => finishCourse(app, 16_000) },
  { name: 'games-tracing-no-star', fixture: 'day-0', run: app => finishCourse(app, 1500) },
  {
    name: 'games-mind-clear-map',
    fixture: 'games-played',
    run: app => openGame(app, 'Mind Clear'),
  },
  { name: 'games-mind-clear-tutorial', fixture: 'day-0', run: app => openLevel(app, '1–15', 1) },
  {
    name: 'games-mind-clear-largest',
    fixture: 'premium-day-0',
    run: app => openLevel(app, '46–60', 60),
  },
  {
    name: 'games-mind-clear-paused',
    fixture: 'day-0',
    async run(app) {
      await openLevel(app, '1–15', 14);
      await app.pressButton('Pause');
    },
  },
  { name: 'games-mind-clear-new-best', fixture: 'games-played', run: solveTutorial },
  {
    name: 'games-mind-clear-one-star',
    fixture: 'day-0',
    async run(app) {
      await openLevel(app, '1–15', 1);
      await rotateTile(app, 1, 4);
      await followTutorial(app);
      await app.waitForText('moves');
    },
  },
  {
    name: 'games-mind-clear-last-level',
    fixture: 'premium-day-0',
    async run(app) {
      await openLevel(app, '46–60', 60);
      for (const [tileIndex, turnCount] of LAST_LEVEL_TURN_COUNTS.flat().entries()) {
        await rotateTile(app, tileIndex, turnCount);
      }
      await app.waitForText('moves');
    },
  },
  {
    name: 'games-mind-clear-save-failed',
    fixture: 'day-0',
    async run(app) {
      await app.failWrites();
      await solveTutorial(app);
    },
  },
];
