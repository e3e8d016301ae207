import { addBadgeUnlocks } from '../factories/badges';
import { buildProfile } from '../factories/profiles';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Opens the Games page. Takes the options of renderApp. */
export async function openGames({ records, ...options } = {}) {
  const app = await renderApp({
    records: addBadgeUnlocks({ profile: buildProfile(), ...records }),
    ...options,
  });
  await pressButton('Games');
  return app;
}
