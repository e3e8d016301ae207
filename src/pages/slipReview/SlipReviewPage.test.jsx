import { screen } from '@testing-library/react-native';

import { buildCraving, buildSlip } from '../../../test/factories/logEntries';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { completeSosSteps, startSosMission } from '../../../test/flows/sosActions';
import { getHomeTab, queryButton } from '../../../test/support/queries';
import { renderAppOnDay, SMALL_WINDOW } from '../../../test/support/renderApp';
import { enterText, pressButton, pressCheckbox } from '../../../test/support/userActions';

async function openSlipReview({ logEntries = [], window, ...profileFields } = {}) {
  const app = await renderAppOnDay(10, { profile: profileFields, records: { logEntries }, window });
  await startSosMission('Buy-urge');
  await completeSosSteps(app);
  await pressButton('I slipped');
  return app;
}

function buildDailySlips() {
  return [2, 1].map(daysAgo => buildSlip({ at: getTimestampDaysAgo(daysAgo) }));
}

async function readPinnedIds(app) {
  return (await app.readRecords()).profile.pinnedProtocolIds;
}

test('shows the progress that the slip keeps', async () => {
  await openSlipReview();

  expect(screen.getByRole('heading', { name: /^Still on Day 10/ })).toBeOnTheScreen();
  expect(screen.getByText('10 clean days · $49.52 saved')).toBeOnTheScreen();
});

test('shows the base at the level that it keeps', async () => {
  await openSlipReview();

  expect(screen.getByRole('img', { name: /Neural Deck level 2 of 5/ })).toBeOnTheScreen();
});

test('omits the base in a short viewport', async () => {
  await openSlipReview({ window: SMALL_WINDOW });

  expect(screen.queryByRole('img', { name: /^Your base/ })).not.toBeOnTheScreen();
});

test('explains what the slip delays', async () => {
  await openSlipReview();

  expect(
    screen.getByText(/^A day with a slip makes missions and your base wait/),
  ).toBeOnTheScreen();
});

test('omits the counters on Day 0', async () => {
  await openSlipReview({ quitAt: getTimestampDaysAgo(0.2) });

  expect(screen.getByRole('heading', { name: /Still on Day 0/ })).toBeOnTheScreen();
  expect(screen.queryByText(/ saved$/)).not.toBeOnTheScreen();
});

test('keeps the selected triggers when the page is closed', async () => {
  const app = await openSlipReview();
  await pressCheckbox('Alcohol');
  await pressCheckbox('Stress');

  await pressButton('Close');

  expect((await app.readRecords()).logEntries[0].triggerIds).toEqual(['alcohol', 'stress']);
});

test('offers no new quit date after one slip', async () => {
  await openSlipReview();

  expect(queryButton(/^Choose a new quit date/)).not.toBeOnTheScreen();
});

test('leads to a new attempt after slips on three consecutive days', async () => {
  const app = await openSlipReview({ logEntries: buildDailySlips() });

  await pressButton(/^Choose a new quit date/);
  await pressButton('Choose a new Day 0');
  await pressButton('Continue');
  await pressButton('Set new quit date');

  expect((await app.readRecords()).quitAttempts).toHaveLength(1);
});

describe('adjustment', () => {
  test('states how often the trigger occurred', async () => {
    await openSlipReview({
      logEntries: [buildCraving({ at: getTimestampDaysAgo(1), triggerIds: ['alcohol'] })],
    });

    await pressCheckbox('Alcohol');

    expect(screen.getByText(/“Alcohol” came up 2 times in the last 14 days/)).toBeOnTheScreen();
  });

  test('pins the matching protocol first', async () => {
    const app = await openSlipReview({ pinnedProtocolIds: ['morning'] });
    await pressCheckbox('Alcohol');

    await pressButton('Pin “Social smoking”');

    expect(await readPinnedIds(app)).toEqual(['night-out', 'morning']);
  });

  test('pins another protocol second when the match is already first', async () => {
    const app = await openSlipReview({ pinnedProtocolIds: ['night-out'] });
    await pressCheckbox('Alcohol');

    await pressButton('Pin “Buy-urge”');

    expect(await readPinnedIds(app)).toEqual(['night-out', 'buy-urge']);
  });

  test('can still be confirmed when a new quit date is offered', async () => {
    const app = await openSlipReview({ logEntries: buildDailySlips() });

    await pressButton('Pin “Buy-urge”');

    expect(await readPinnedIds(app)).toEqual(['buy-urge']);
  });

  test('returns to the tabs on confirmation', async () => {
    await openSlipReview();

    await pressButton('Pin “Buy-urge”');

    expect(getHomeTab()).toBeSelected();
  });

  test('pins nothing when it is declined', async () => {
    const app = await openSlipReview();

    await pressButton('Continue without changes');

    expect(await readPinnedIds(app)).toEqual([]);
  });
});

describe('after a failed trigger write', () => {
  async function selectUnsavedTrigger() {
    const app = await openSlipReview();
    app.services.storage.failCalls(['setMany']);
    await pressCheckbox('Stress');
    return app;
  }

  test('asks before leaving', async () => {
    await selectUnsavedTrigger();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('keeps the page and the selection when confirmation fails too', async () => {
    await selectUnsavedTrigger();

    await pressButton('Pin “Stress spike”');

    expect(screen.getByRole('checkbox', { name: 'Stress' })).toBeChecked();
  });

  test('retries the write on confirmation', async () => {
    const app = await selectUnsavedTrigger();
    app.services.storage.clearFailures();

    await pressButton('Pin “Stress spike”');

    expect((await app.readRecords()).logEntries[0].triggerIds).toEqual(['stress']);
  });
});

describe('editing the entry', () => {
  async function openEntryForm() {
    await openSlipReview();
    await pressButton(/^1 cigarette/);
  }

  test('shows the new amount', async () => {
    await openEntryForm();
    await enterText('Number of cigarettes', '3');

    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: /^3 cigarettes/ })).toBeOnTheScreen();
  });

  test('shows a newly selected trigger', async () => {
    await openEntryForm();
    await pressButton('More triggers');
    await pressCheckbox('Pain');

    await pressButton('Save changes');

    expect(screen.getByRole('checkbox', { name: 'Pain' })).toBeChecked();
  });

  test('shows an empty state after deletion', async () => {
    await openEntryForm();

    await pressButton('Delete slip');

    expect(screen.getByRole('heading', { name: 'Nothing to correct' })).toBeOnTheScreen();
  });
});
