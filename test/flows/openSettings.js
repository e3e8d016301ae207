import { renderAppOnDay } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Goes from the home page to Settings and presses the row titled `rowTitle`. */
export async function pressSettingsRow(rowTitle) {
  await pressButton('Settings');
  await pressButton(new RegExp(`^${rowTitle}`));
}

/** Opens Settings on Day 0. Takes the options of renderAppOnDay. */
export async function openSettings(options) {
  const app = await renderAppOnDay(0, options);
  await pressButton('Settings');
  return app;
}

/** Opens the page of the row titled `rowTitle` on Day 0. Takes the options of renderAppOnDay. */
export async function openSettingsRow(rowTitle, options) {
  const app = await renderAppOnDay(0, options);
  await pressSettingsRow(rowTitle);
  return app;
}
