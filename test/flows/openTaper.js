import { buildTaperRecords } from '../factories/taper';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Launches the app on the home page with the records of `buildTaperRecords(options)`. */
export function renderTaperApp(options) {
  return renderApp({ records: buildTaperRecords(options) });
}

export async function openTaperPage(options) {
  const app = await renderTaperApp(options);
  await pressButton(/^Your taper/);
  return app;
}
