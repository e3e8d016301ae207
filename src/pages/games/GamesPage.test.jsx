import { screen } from '@testing-library/react-native';

import { buildGameScore } from '../../../test/factories/gameScores';
import { openGames } from '../../../test/flows/openGames';

test('shows the size of a game that was never played', async () => {
  await openGames();

  expect(
    screen.getByRole('button', { name: /^Tracing, .*6 courses, 0 of 18 stars$/ }),
  ).toBeOnTheScreen();
});

test('shows the best Tracing score of all courses', async () => {
  await openGames({
    records: {
      gameScores: [
        buildGameScore({ game: 'tracing', score: 2840 }),
        buildGameScore({ game: 'tracing', level: 2, score: 900 }),
      ],
    },
  });

  expect(screen.getByRole('button', { name: /^Tracing, .*Best 2,840/ })).toBeOnTheScreen();
});

test('shows the progress in Mind Clear', async () => {
  await openGames({
    records: { gameScores: [buildGameScore(), buildGameScore({ level: 2, starCount: 1 })] },
  });

  expect(screen.getByRole('button', { name: /2 of 60 levels, 4 of 180 stars$/ })).toBeOnTheScreen();
});
