import { buildTaperRecords } from '../factories/taper';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, pressTab } from '../support/userActions';
import { completeSosSteps } from './sosActions';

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

/** The taper has three days over the limit, and the form beneath the result has unsaved text. */
export async function openUsedResultOverForm() {
  const app = await renderAppWithTaper({ taper: { elapsedDays: 2, doses: [12, 12, 11] } });
  await pressTab('Log');
  await pressButton('Log a win');
  await enterText('Your win', 'Ran 5 km');
  await app.openLink('landfall://sos?source=widget');
  await completeSosSteps(app);
  await pressButton('I used');
}
