import { addBadgeUnlocks } from '../factories/badges';
import { buildProfile } from '../factories/records';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Launches the app with `gameScores` and opens the hub. Other options go to renderApp. */
export async function openGames({ gameScores = [], ...options } = {}) {
  const records = addBadgeUnlocks({ profile: buildProfile(), gameScores });
  const app = await renderApp({ records, ...options });
  await pressButton('Games');
  return app;
}
