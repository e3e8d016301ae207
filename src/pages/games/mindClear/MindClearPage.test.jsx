import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildGameScore } from '../../../../test/factories/gameScores';
import { createSubscribedBilling } from '../../../../test/factories/premium';
import { openGames } from '../../../../test/flows/openGames';
import { queryButton, queryHeading } from '../../../../test/support/queries';
import { advanceTimers } from '../../../../test/support/timers';
import { pressButton, pressRadio } from '../../../../test/support/userActions';

const STARTING_TILE = /^Row 1, column 2, straight, open up and down, no power/;
const ROTATED_TILE = 'Row 1, column 2, straight, open right and left, powered';

async function openFirstLevel(options) {
  const app = await openGames(options);
  await pressButton(/^Mind Clear, /);
  await pressButton(/^Level 1, /);
  return app;
}

async function followTutorial(moveCount) {
  for (let index = 0; index < moveCount; index += 1) {
    await pressButton(/, outlined$/);
  }
}

async function solveLevel(moveCount = 4) {
  await followTutorial(moveCount);
  await advanceTimers(1000);
}

describe('playing', () => {
  let app;

  beforeEach(async () => {
    app = await openFirstLevel();
    await pressButton(STARTING_TILE);
  });

  test('announces a move to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `${ROTATED_TILE}. 1 of 3 lamps lit.`,
    );
  });

  test('advances the instruction with the outlined tile', () => {
    expect(screen.getByText(/^Some tiles need more than one turn/)).toBeOnTheScreen();
  });

  test('undoes the rotation', async () => {
    await pressButton('Undo');

    expect(queryButton(STARTING_TILE)).toBeOnTheScreen();
  });

  test('undoes the move count', async () => {
    await pressButton('Undo');

    expect(screen.getByLabelText('Moves: 0')).toBeOnTheScreen();
  });

  test('restarts from the starting board', async () => {
    await followTutorial(2);

    await pressButton('Restart');

    expect(queryButton(STARTING_TILE)).toBeOnTheScreen();
  });

  test('undoes a restart', async () => {
    await pressButton('Restart');

    await pressButton('Undo');

    expect(queryButton(ROTATED_TILE)).toBeOnTheScreen();
  });

  test('resumes with the same board after backgrounding', async () => {
    await app.suspendApp(60_000);

    await pressButton('Resume');

    expect(queryButton(ROTATED_TILE)).toBeOnTheScreen();
  });

  test('returns to the map only after a confirmation', async () => {
    await pressButton('Close');

    await pressButton('Leave game');

    expect(queryButton('Level 1, not cleared')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('saves the moves and stars', async () => {
    const app = await openFirstLevel();
    await pressButton(/^Row 3, column 3, /);

    await solveLevel(7);

    expect((await app.readRecords()).gameScores).toMatchObject([
      { game: 'mindclear', level: 1, score: 8, starCount: 1 },
    ]);
  });

  test('ignores a press on the solved board', async () => {
    await openFirstLevel();
    await followTutorial(4);

    await pressButton(ROTATED_TILE);

    expect(screen.getByLabelText('Lamps: 3/3')).toBeOnTheScreen();
  });

  test.each([
    [5, 'New best'],
    [4, 'Power restored'],
  ])('titles 4 moves after a best of %i “%s”', async (score, expectedHeading) => {
    await openFirstLevel({ records: { gameScores: [buildGameScore({ score })] } });

    await solveLevel();

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('continues to the next level', async () => {
    await openFirstLevel();
    await solveLevel();

    await pressButton('Next level');

    expect(queryHeading('Level 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Moves: 0')).toBeOnTheScreen();
  });

  test('stays on screen when the save fails', async () => {
    const app = await openFirstLevel();
    app.services.storage.failCalls(['setMany']);

    await solveLevel();

    expect(screen.getByLabelText('4 moves')).toBeOnTheScreen();
  });

  test('offers to leave without saving when the save fails', async () => {
    const app = await openFirstLevel();
    app.services.storage.failCalls(['setMany']);

    await solveLevel();

    expect(queryButton('Leave without saving')).toBeOnTheScreen();
  });

  test('saves one record on a retry', async () => {
    const app = await openFirstLevel();
    app.services.storage.failCalls(['setMany']);
    await solveLevel();
    app.services.storage.clearFailures();

    await pressButton('Save score');

    expect((await app.readRecords()).gameScores).toMatchObject([{ score: 4 }]);
  });

  test('removes the retry button after a successful retry', async () => {
    const app = await openFirstLevel();
    app.services.storage.failCalls(['setMany']);
    await solveLevel();
    app.services.storage.clearFailures();

    await pressButton('Save score');

    expect(queryButton('Save score')).not.toBeOnTheScreen();
  });
});

test('opens the last level from the map', async () => {
  await openGames({ billing: createSubscribedBilling() });
  await pressButton(/^Mind Clear, /);
  await pressRadio('46–60');

  await pressButton('Level 60, not cleared');

  expect(screen.getAllByLabelText(/^Row \d/)).toHaveLength(42);
});
