import { buildProfile } from '../factories/records';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

/** Launches the app with `gameScores` and opens the hub. Other options go to renderApp. */
export async function openGames({ gameScores = [], ...options } = {}) {
  const app = await renderApp({ records: { profile: buildProfile(), gameScores }, ...options });
  await pressButton('Games');
  return app;
}
