import { fireEvent, screen } from '@testing-library/react-native';

import { buildGameScore } from '../../../../test/factories/gameScores';
import { FakePanGestureView } from '../../../../test/fakes/components/FakePanGestureView';
import { openGames } from '../../../../test/flows/openGames';
import { queryButton } from '../../../../test/support/queries';
import { advanceTimers } from '../../../../test/support/timers';
import { pressButton } from '../../../../test/support/userActions';
import { findCourse } from '../../../shared/content/tracingCourses';
import { FIELD_SIZE } from '../../../shared/domain/games/tracingPaths';
import { getTargetPosition } from '../../../shared/domain/games/tracingRun';

const STEP_MS = 200;

const getField = () => screen.getByLabelText(/^A comet on its course/);

async function openFirstCourse(options) {
  const app = await openGames(options);
  await pressButton(/^Tracing, /);
  await pressButton(/^Low orbit, /);
  return app;
}

/** Follows the target for `durationMs` from its position at `startMs`. */
async function trackTarget(durationMs, startMs = 0) {
  const field = getField();
  for (let offsetMs = 0; offsetMs < durationMs; offsetMs += STEP_MS) {
    const { x, y } = getTargetPosition(findCourse(1), startMs + offsetMs);
    await fireEvent(field, 'responderMove', {
      nativeEvent: { locationX: x + FIELD_SIZE.width / 2, locationY: y + FIELD_SIZE.height / 2 },
    });
    await advanceTimers(STEP_MS);
  }
}

async function releasePointer(durationMs) {
  await fireEvent(getField(), 'responderRelease');
  await advanceTimers(durationMs);
}

async function finishRun(trackedMs) {
  await trackTarget(trackedMs);
  await releasePointer(30_000 - trackedMs);
  await advanceTimers(STEP_MS);
}

test('does not start on a touch outside the target', async () => {
  await openFirstCourse();

  await fireEvent(getField(), 'responderMove', { nativeEvent: { locationX: 0, locationY: 0 } });
  await advanceTimers(2000);

  expect(screen.getByLabelText('Time: 0:30')).toBeOnTheScreen();
});

test('raises the combo after three seconds on target', async () => {
  await openFirstCourse();

  await trackTarget(3200);

  expect(screen.getByLabelText('Combo: ×2')).toBeOnTheScreen();
});

test('plays one haptic on leaving the target', async () => {
  const app = await openFirstCourse();
  await trackTarget(400);

  await releasePointer(1000);

  expect(app.services.haptics.playedEffects).toEqual(['impact']);
});

test('does not render the page while the score and combo change', async () => {
  const PanGestureView = jest.fn(FakePanGestureView);
  await openFirstCourse({ nativeComponents: { PanGestureView } });
  await trackTarget(STEP_MS);
  PanGestureView.mockClear();

  await trackTarget(4000, STEP_MS);

  expect(screen.getByLabelText('Combo: ×2')).toBeOnTheScreen();
  expect(PanGestureView).not.toHaveBeenCalled();
});

test('excludes the time between backgrounding and the next touch', async () => {
  const app = await openFirstCourse();
  await trackTarget(2000);
  await app.suspendApp(60_000);
  await advanceTimers(5000);
  await pressButton('Resume');
  await advanceTimers(5000);

  await trackTarget(1000, 2000);

  expect(screen.getByLabelText('Time: 0:27')).toBeOnTheScreen();
});

test('starts over from the pause sheet', async () => {
  await openFirstCourse();
  await trackTarget(1000);
  await pressButton('Pause');

  await pressButton('Restart');

  expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
});

test('pauses instead of closing while a resumed run waits for a touch', async () => {
  await openFirstCourse();
  await trackTarget(1000);
  await pressButton('Pause');
  await pressButton('Resume');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('keeps the display on during a run', async () => {
  const app = await openFirstCourse();

  expect(app.services.keepAwake.isActive).toBe(true);
});

test('saves one score at the end of a run', async () => {
  const app = await openFirstCourse();

  await finishRun(15_000);

  expect((await app.readRecords()).gameScores).toMatchObject([
    { game: 'tracing', level: 1, starCount: 1 },
  ]);
});

test.each([
  [10, 'New best'],
  [5000, 'The comet got away'],
])('titles a short run after a best of %i “%s”', async (score, expectedHeading) => {
  await openFirstCourse({
    records: { gameScores: [buildGameScore({ game: 'tracing', score, starCount: 0 })] },
  });

  await finishRun(1000);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('offers no next course after a run without a star', async () => {
  await openFirstCourse();

  await finishRun(STEP_MS);

  expect(queryButton('Play again')).toBeOnTheScreen();
  expect(queryButton('Next course')).not.toBeOnTheScreen();
});

test('continues from a cleared course to the next one', async () => {
  await openFirstCourse();
  await finishRun(18_000);

  await pressButton('Next course');

  expect(screen.getByLabelText('Time: 0:40')).toBeOnTheScreen();
});

test('keeps the display on when SOS opens above the game', async () => {
  const app = await openFirstCourse();

  await app.openLink('landfall://sos');

  expect(app.services.keepAwake.isActive).toBe(true);
});
