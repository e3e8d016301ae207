import { screen } from '@testing-library/react-native';

import { toTimestamp } from '../../src/shared/utils/calendar';
import { buildProfile } from '../factories/profiles';
import { createFakeLinking } from '../fakes/createFakeLinking';
import { completeSosSteps } from '../flows/sosActions';
import { renderApp } from '../support/renderApp';
import { waitForSync } from '../support/timers';
import { pressButton } from '../support/userActions';
import { findCurrentEntry } from '../support/widgetEntries';

function renderAppFromWidget() {
  return renderApp({
    records: { profile: buildProfile() },
    linking: createFakeLinking({ initialUrl: 'landfall://sos?source=widget' }),
  });
}

test('SOS from the widget starts a mission for a free user, with no paywall', async () => {
  await renderAppFromWidget();

  expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
  expect(screen.queryByText(/premium/i)).not.toBeOnTheScreen();
});

test('SOS from the widget is recorded with source "widget"', async () => {
  const app = await renderAppFromWidget();

  await completeSosSteps(app);
  await pressButton('It passed');

  expect((await app.readRecords()).sosSessions).toMatchObject([
    { source: 'widget', outcome: 'passed' },
  ]);
});

test.each([
  ['08:00', 'Day\u00A03'],
  ['21:01', 'Day\u00A04'],
])('after four days closed, app and widget at %s both show %s', async (time, expectedTitle) => {
  const quitAt = toTimestamp('2027-03-01', '21:00');
  const reopenedAt = toTimestamp('2027-03-05', time);
  const app = await renderApp({ records: { profile: buildProfile({ quitAt }) }, now: quitAt });
  await waitForSync();
  const snapshot = app.services.widget.snapshots.at(-1);

  await app.restartApp(reopenedAt - quitAt);

  expect(findCurrentEntry(snapshot, reopenedAt).title).toBe(expectedTitle);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
