import { buildInsightRecords } from '../factories/insights';
import { renderApp } from '../support/renderApp';
import { pressTab } from '../support/userActions';

/** Opens the Insights tab with `buildInsightRecords(records)`. Takes the options of renderApp. */
export async function openInsights({ records, ...options } = {}) {
  const app = await renderApp({ records: buildInsightRecords(records), ...options });
  await pressTab('Insights');
  return app;
}
