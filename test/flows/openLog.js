import { buildProfile } from '../factories/records';
import { getTimestampDaysAgo } from '../factories/time';
import { renderApp } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

/**
 * Launches the app and opens the Log tab. The default profile is a smoker who quit on 29 December
 * 2026 at 15:00, 10 days before NOW.
 */
export async function openLog(records, appOptions) {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(10) });
  const app = await renderApp({ records: { profile, ...records }, ...appOptions });
  await pressTab('Log');
  return { ...app, readLogEntries: async () => (await app.readRecords()).logEntries };
}

/** Opens the form for a new entry of `kind`. */
export async function openNewEntry(kind, records) {
  const app = await openLog(records);
  await pressButton(`Log a ${kind}`);
  return app;
}
