import { screen } from '@testing-library/react-native';

import { addBadgeUnlocks } from '../test/factories/badges';
import { buildProfile } from '../test/factories/profiles';
import { buildSosSession } from '../test/factories/sosSessions';
import { getTimestampDaysAgo, NOW } from '../test/factories/time';
import { createFakeLinking } from '../test/fakes/createFakeLinking';
import { createFakeStorage } from '../test/fakes/createFakeStorage';
import { openWinWithText } from '../test/flows/openLog';
import { completeSosSteps, startSosMission } from '../test/flows/sosActions';
import { queryHeading } from '../test/support/queries';
import { renderApp } from '../test/support/renderApp';
import { advanceTimers } from '../test/support/timers';
import { enterText, pressButton } from '../test/support/userActions';

const SOS_URL = 'landfall://sos?source=widget';
const DELAY_MS = 3000;

const queryDefaultMission = () => queryHeading('Withdrawal wave');
const queryHomePage = options => screen.queryByText('Days off nicotine', options);
const resolveAfterDelay = value => new Promise(resolve => setTimeout(resolve, DELAY_MS, value));

function renderAppWithLinking({ initialUrl, records, ...services } = {}) {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(10) });
  return renderApp({
    records: addBadgeUnlocks({ profile, ...records }),
    linking: createFakeLinking({ initialUrl }),
    ...services,
  });
}

describe('SOS link on a cold start', () => {
  test('starts the default protocol', async () => {
    await renderAppWithLinking({ initialUrl: SOS_URL });

    expect(queryDefaultMission()).toBeOnTheScreen();
  });

  test('does not render the Home page', async () => {
    await renderAppWithLinking({ initialUrl: SOS_URL });

    expect(queryHomePage({ includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('closes to the Home page', async () => {
    await renderAppWithLinking({ initialUrl: SOS_URL });

    await pressButton('Close');

    expect(queryHomePage()).toBeOnTheScreen();
  });

  test('opens the tiles in one press', async () => {
    await renderAppWithLinking({ initialUrl: SOS_URL });

    await pressButton('Pick another');

    expect(queryHeading('What’s pulling at you?')).toBeOnTheScreen();
  });

  test('resumes a session that was running when the app was terminated', async () => {
    const session = buildSosSession({
      protocolId: 'stress-spike',
      startedAt: NOW - 70_000,
      endedAt: null,
      outcome: 'abandoned',
    });

    await renderAppWithLinking({ initialUrl: SOS_URL, records: { sosSessions: [session] } });

    expect(screen.getByText('Step 2 of 4 · 1:50 left')).toBeOnTheScreen();
  });

  test('works before onboarding', async () => {
    await renderApp({ linking: createFakeLinking({ initialUrl: SOS_URL }) });

    expect(queryDefaultMission()).toBeOnTheScreen();
  });

  test('works when the stored data is unreadable', async () => {
    await renderApp({
      linking: createFakeLinking({ initialUrl: SOS_URL }),
      storage: createFakeStorage({ initialValues: { profile: '{' } }),
    });

    expect(queryDefaultMission()).toBeOnTheScreen();
  });

  test('works when the initial URL is slow', async () => {
    await renderAppWithLinking({
      linking: createFakeLinking({ initialUrl: resolveAfterDelay(SOS_URL) }),
    });

    await advanceTimers(DELAY_MS);

    expect(queryDefaultMission()).toBeOnTheScreen();
  });

  test('works when the link arrives while storage is loading', async () => {
    const storage = { ...createFakeStorage(), getAllKeys: () => resolveAfterDelay([]) };
    const app = await renderApp({ storage });

    await app.openLink(SOS_URL);
    await advanceTimers(DELAY_MS);

    expect(queryDefaultMission()).toBeOnTheScreen();
  });

  test.each([
    ['never resolves', () => new Promise(() => {})],
    ['rejects', () => Promise.reject(new Error('No activity'))],
  ])('shows the Home page when the initial URL %s', async (_, getInitialURL) => {
    await renderAppWithLinking({ linking: { ...createFakeLinking(), getInitialURL } });

    expect(queryHomePage()).toBeOnTheScreen();
  });
});

describe('SOS link on a warm start', () => {
  test('resumes the session on a second tap', async () => {
    const app = await renderAppWithLinking();
    await app.openLink(SOS_URL);
    await app.suspendApp(70_000);

    await app.openLink(SOS_URL);

    expect((await app.readRecords()).sosSessions).toMatchObject([
      { startedAt: NOW, endedAt: null },
    ]);
  });

  test('keeps a mission that was started in the app', async () => {
    const app = await renderAppWithLinking();
    await startSosMission('Stress spike');

    await app.openLink(SOS_URL);

    expect(queryHeading('Stress spike')).toBeOnTheScreen();
  });

  test('keeps the outcome screen of a mission that has just finished', async () => {
    const app = await renderAppWithLinking({ initialUrl: SOS_URL });
    await completeSosSteps(app);

    await app.openLink(SOS_URL);

    expect(screen.getByRole('button', { name: 'It passed' })).toBeOnTheScreen();
  });

  test('replaces a mission that finished 5 minutes ago without an outcome', async () => {
    const app = await renderAppWithLinking({ initialUrl: SOS_URL });
    await completeSosSteps(app);
    await app.suspendApp(5 * 60_000);

    await app.openLink(SOS_URL);

    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
    expect((await app.readRecords()).sosSessions).toMatchObject([
      { endedAt: expect.any(Number) },
      { endedAt: null, source: 'widget' },
    ]);
  });

  test('returns to a half-filled form afterward', async () => {
    const app = await openWinWithText();

    await app.openLink(SOS_URL);
    await completeSosSteps(app);
    await pressButton('It passed');
    await pressButton('Done');

    expect(screen.getByLabelText('Your win')).toHaveDisplayValue('Ran 5 km');
  });

  describe('with an open sheet', () => {
    async function openLinkAboveSheet() {
      const app = await renderAppWithLinking();
      await pressButton(/^Why are you quitting/);
      await pressButton('Write your own');
      await enterText('Why you’re quitting', 'To run again');
      await app.openLink(SOS_URL);
    }

    test('hides the sheet during SOS', async () => {
      await openLinkAboveSheet();

      expect(
        screen.queryByDisplayValue('To run again', { includeHiddenElements: true }),
      ).not.toBeOnTheScreen();
    });

    test('restores the sheet with its text afterward', async () => {
      await openLinkAboveSheet();

      await pressButton('Close');

      expect(screen.getByDisplayValue('To run again')).toBeOnTheScreen();
    });
  });
});

describe('unexpected URLs', () => {
  test.each([
    'landfall://sos',
    'landfall://sos/?source=watch',
    'landfall://sos?source=%&protocolId=x',
  ])('records %s with source "app"', async initialUrl => {
    const app = await renderAppWithLinking({ initialUrl });

    expect((await app.readRecords()).sosSessions).toMatchObject([{ source: 'app' }]);
  });

  test.each(['landfall://', 'landfall://unknown', 'landfall://sos/extra', 'other://sos'])(
    'ignores %s',
    async initialUrl => {
      await renderAppWithLinking({ initialUrl });

      expect(queryHomePage()).toBeOnTheScreen();
    },
  );
});
