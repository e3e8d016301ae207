import { buildTaperRecords } from '../factories/taper';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Renders the app with `buildTaperRecords(taper)`. The other options are those of renderApp. */
export function renderAppWithTaper({ taper, records, ...options } = {}) {
  return renderApp({ records: { ...buildTaperRecords(taper), ...records }, ...options });
}

/** Takes the options of renderAppWithTaper. */
export async function openTaperPage(options) {
  const app = await renderAppWithTaper(options);
  await pressButton(/^Your taper/);
  return app;
}
