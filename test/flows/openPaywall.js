import { addBadgeUnlocks } from '../factories/badges';
import { buildProfile } from '../factories/records';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Launches the app and opens the paywall from Settings. `options` go to renderApp. */
export async function openPaywall(options) {
  const app = await renderApp({
    records: addBadgeUnlocks({ profile: buildProfile() }),
    ...options,
  });
  await pressButton('Settings');
  await pressButton(/^Premium/);
  return app;
}
