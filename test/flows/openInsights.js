import { buildInsightRecords } from '../factories/insights';
import { renderApp } from '../renderApp';
import { pressTab } from '../userActions';

/** Launches the app with `buildInsightRecords(records)` and opens the Insights tab. */
export async function openInsights(records) {
  const app = await renderApp({ records: buildInsightRecords(records) });
  await pressTab('Insights');
  return app;
}
