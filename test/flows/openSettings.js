import { buildProfile } from '../factories/records';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Launches the app on `records` and opens Settings, then the row titled `rowTitle`, if given. */
export async function openSettings({ records, rowTitle } = {}) {
  const app = await renderApp({ records: { profile: buildProfile(), ...records } });
  await pressButton('Settings');
  if (rowTitle !== undefined) {
    await pressButton(new RegExp(`^${rowTitle}`));
  }
  return app;
}
