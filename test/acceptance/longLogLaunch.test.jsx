import { act, screen } from '@testing-library/react-native';

import { addBadgeUnlocks } from '../factories/badges';
import { generateLogHistory } from '../factories/generateLogHistory';
import { buildSlip } from '../factories/logEntries';
import { buildProfile } from '../factories/profiles';
import { getTimestampDaysAgo } from '../factories/time';
import { createFakeLinking } from '../fakes/createFakeLinking';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { completeSosSteps } from '../flows/sosActions';
import { queryButton, queryHeading } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

const OLD_PARTITION_KEY = 'logEntries/2026-08';
const RECORDS = {
  profile: buildProfile({ quitAt: getTimestampDaysAgo(200) }),
  logEntries: [
    buildSlip({ at: Date.parse('2026-08-10T12:00:00Z'), amount: 20 }),
    ...generateLogHistory({ entryCount: 600, dayCount: 120 }),
  ],
};

/** Renders the app with the read of an old log partition pending, until a returned function is called. */
async function renderFirstPage({ records = addBadgeUnlocks(RECORDS), initialUrl } = {}) {
  const storage = createFakeStorage();
  let resolveRead;
  const pendingRead = new Promise(resolve => {
    resolveRead = resolve;
  });

  async function getMany(keys) {
    if (keys.includes(OLD_PARTITION_KEY)) {
      await pendingRead;
    }
    return storage.getMany(keys);
  }

  function finishLoad() {
    return act(async () => resolveRead());
  }

  function failLoad() {
    storage.failCalls();
    return finishLoad();
  }

  const app = await renderApp({
    records,
    storage: { ...storage, getMany },
    linking: createFakeLinking({ initialUrl }),
  });
  return { app, finishLoad, failLoad };
}

function renderFirstPageFromWidget() {
  return renderFirstPage({ initialUrl: 'landfall://sos?source=widget' });
}

function listTexts() {
  return screen
    .getAllByText(/./)
    .flatMap(element => element.children.filter(child => typeof child === 'string'));
}

describe('before the complete load', () => {
  test('the Home page counts an old slip', async () => {
    await renderFirstPage();

    expect(screen.getByText(/199 clean days/)).toBeOnTheScreen();
  });

  test('the widget link starts SOS', async () => {
    await renderFirstPageFromWidget();

    expect(queryButton('Skip this step')).toBeOnTheScreen();
  });

  test('the Insights page is not rendered', async () => {
    await renderFirstPage();

    await pressTab('Insights');

    expect(queryHeading('Insights')).not.toBeOnTheScreen();
  });

  test('new badges are not celebrated', async () => {
    await renderFirstPage({ records: RECORDS });

    expect(queryButton(/badges/)).not.toBeOnTheScreen();
  });
});

describe('the complete load', () => {
  test('changes no text on the Home page', async () => {
    const { finishLoad } = await renderFirstPage();
    const previousTexts = listTexts();

    await finishLoad();

    expect(listTexts()).toEqual(previousTexts);
  });

  test('renders the page that was opened before it', async () => {
    const { finishLoad } = await renderFirstPage();
    await pressTab('Insights');

    await finishLoad();

    expect(queryHeading('Insights')).toBeOnTheScreen();
  });

  test('celebrates new badges', async () => {
    const { finishLoad } = await renderFirstPage({ records: RECORDS });

    await finishLoad();

    expect(queryButton(/badges/)).toBeOnTheScreen();
  });
});

describe('a failure of the complete load', () => {
  test('replaces the Home page with the recovery page', async () => {
    const { failLoad } = await renderFirstPage();

    await failLoad();

    expect(queryHeading('Storage isn’t responding')).toBeOnTheScreen();
  });

  test('leaves a running SOS on its protocol and step', async () => {
    const { failLoad } = await renderFirstPageFromWidget();
    await pressButton('Skip this step');
    const previousTexts = listTexts();

    await failLoad();

    expect(listTexts()).toEqual(previousTexts);
  });

  test('puts the recovery page beneath a running SOS', async () => {
    const { app, failLoad } = await renderFirstPageFromWidget();
    await failLoad();

    await completeSosSteps(app);
    await pressButton('It passed');
    await pressButton('Done');

    expect(queryHeading('Storage isn’t responding')).toBeOnTheScreen();
  });
});
