import { renderAppOnDay } from '../support/renderApp';
import { enterText, pressButton, pressTab } from '../support/userActions';

/**
 * Opens the Log tab on Day 10, for a smoker who quit on 29 December 2026 at 15:00. Takes the
 * options of renderAppOnDay.
 */
export async function openLog(options) {
  const app = await renderAppOnDay(10, options);
  await pressTab('Log');
  return { ...app, readLogEntries: async () => (await app.readRecords()).logEntries };
}

/** Opens the form for a new entry of `kind`. Takes the options of openLog. */
export async function openNewEntry(kind, options) {
  const app = await openLog(options);
  await pressButton(`Log a ${kind}`);
  return app;
}

/** Opens the form for a new win and types "Ran 5 km". */
export async function openWinWithText() {
  const app = await openNewEntry('win');
  await enterText('Your win', 'Ran 5 km');
  return app;
}
