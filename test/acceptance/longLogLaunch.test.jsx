import { screen } from '@testing-library/react-native';

import { addBadgeUnlocks } from '../factories/badges';
import { generateLogHistory } from '../factories/generateLogHistory';
import { buildSlip } from '../factories/logEntries';
import { buildProfile } from '../factories/profiles';
import { getTimestampDaysAgo } from '../factories/time';
import { createFakeLinking } from '../fakes/createFakeLinking';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { queryButton, queryHeading } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { advanceTimers } from '../support/timers';

const READ_LATENCY_MS = 1000;

const RECORDS = addBadgeUnlocks({
  profile: buildProfile({ quitAt: getTimestampDaysAgo(200) }),
  logEntries: [
    buildSlip({ at: getTimestampDaysAgo(150), amount: 20 }),
    ...generateLogHistory({ entryCount: 600, dayCount: 120 }),
  ],
});

/** Resolves after the partial load, while the complete load is pending. */
async function renderFirstPage(options) {
  const storage = createFakeStorage({ readLatencyMs: READ_LATENCY_MS });
  await renderApp({ records: RECORDS, storage, ...options });
  await advanceTimers(READ_LATENCY_MS);
  return storage;
}

function renderFirstPageFromWidget() {
  return renderFirstPage({
    linking: createFakeLinking({ initialUrl: 'landfall://sos?source=widget' }),
  });
}

function listTexts() {
  return screen
    .getAllByText(/./)
    .flatMap(element => element.children.filter(child => typeof child === 'string'));
}

test('the Home page counts an old slip before the complete load', async () => {
  await renderFirstPage();

  expect(screen.getByText(/199 clean days/)).toBeOnTheScreen();
});

test('the complete load changes no text on the Home page', async () => {
  await renderFirstPage();
  const previousTexts = listTexts();

  await advanceTimers(READ_LATENCY_MS);

  expect(listTexts()).toEqual(previousTexts);
});

test('the widget link starts SOS before the complete load', async () => {
  await renderFirstPageFromWidget();

  expect(queryButton('Skip this step')).toBeOnTheScreen();
});

describe('when the complete load fails', () => {
  test('the recovery page replaces the Home page', async () => {
    const storage = await renderFirstPage();
    storage.failCalls();

    await advanceTimers(READ_LATENCY_MS);

    expect(queryHeading('Storage isn’t responding')).toBeOnTheScreen();
  });

  test('SOS from the widget link is still open', async () => {
    const storage = await renderFirstPageFromWidget();
    storage.failCalls();

    await advanceTimers(READ_LATENCY_MS);

    expect(queryButton('Skip this step')).toBeOnTheScreen();
  });
});
