import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { addBadgeUnlocks } from '../../../test/factories/badges';
import { buildProfile } from '../../../test/factories/profiles';
import { NOW } from '../../../test/factories/time';
import { completeSosSteps, startSosMission } from '../../../test/flows/sosActions';
import { renderApp, SMALL_WINDOW } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import { doubleTapButtons, pressButton, pressElement } from '../../../test/support/userActions';

// The steps of this protocol last 60, 45, 50 and 25 seconds.
const PROTOCOL_TITLE = 'Stress spike';
const REFRAME_START_MS = 155_000;

function renderHomePage(profileOverrides) {
  return renderApp({ records: addBadgeUnlocks({ profile: buildProfile(profileOverrides) }) });
}

async function openMission(profileOverrides) {
  const app = await renderHomePage(profileOverrides);
  await startSosMission(PROTOCOL_TITLE);
  return app;
}

describe('session', () => {
  test('is saved as abandoned when the mission starts', async () => {
    const app = await openMission();

    expect((await app.readRecords()).sosSessions).toMatchObject([
      {
        protocolId: 'stress-spike',
        startedAt: NOW,
        endedAt: null,
        outcome: 'abandoned',
        source: 'app',
      },
    ]);
  });

  test('records endedAt when the mission is closed early', async () => {
    const app = await openMission();
    await app.suspendApp(5000);

    await pressButton('Close');

    expect((await app.readRecords()).sosSessions).toMatchObject([
      { endedAt: NOW + 5000, outcome: 'abandoned' },
    ]);
  });

  test.each([
    ['never settles', () => new Promise(() => {})],
    ['fails', () => Promise.reject(new Error('Injected failure in storage.setMany'))],
  ])('does not delay the first step when its write %s', async (_, setMany) => {
    const app = await renderHomePage();
    app.services.storage.setMany = setMany;

    await startSosMission(PROTOCOL_TITLE);

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });
});

describe('timing', () => {
  test('leaves 20 s of a 60 s step after 10 s and then 30 s in the background', async () => {
    const app = await openMission();
    await advanceTimers(10_000);

    await app.suspendApp(30_000);

    expect(screen.getByText('Step 1 of 4 · 2:20 left')).toBeOnTheScreen();
  });

  test('advances when a step ends', async () => {
    const app = await openMission();
    await app.suspendApp(59_000);

    await advanceTimers(1000);

    expect(screen.getByRole('heading', { name: 'Two separate things' })).toBeOnTheScreen();
  });

  test('gives the next step its full duration after a skip', async () => {
    const app = await openMission();
    await app.suspendApp(7000);

    await pressButton('Skip this step');

    expect(screen.getByText('Step 2 of 4 · 2:00 left')).toBeOnTheScreen();
  });

  test('skips one step on a double tap', async () => {
    await openMission();

    await doubleTapButtons('Skip this step', 'Skip this step');

    expect(screen.getByText(/^Step 2 of 4/)).toBeOnTheScreen();
  });

  test('skips two steps on two separate taps', async () => {
    await openMission();
    await pressButton('Skip this step');
    await advanceTimers(400);

    await pressButton('Skip this step');

    expect(screen.getByText(/^Step 3 of 4/)).toBeOnTheScreen();
  });
});

describe('Android’s back event', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  /** Returns a function that calls the listeners, newest first, until one handles the event. */
  function spyOnBackHandler() {
    const { mock } = jest.spyOn(BackHandler, 'addEventListener');
    return () => act(async () => mock.calls.findLast(([, listener]) => listener()));
  }

  test('asks for confirmation the first time', async () => {
    const emitBackEvent = spyOnBackHandler();
    await openMission();

    await emitBackEvent();

    expect(screen.getByRole('alert')).toHaveTextContent('Go back again to end the mission.');
  });

  test.each([
    { delayMs: 3000, expectedHeading: 'What’s pulling at you?' },
    { delayMs: 5000, expectedHeading: PROTOCOL_TITLE },
  ])(
    'shows "$expectedHeading" if repeated after $delayMs ms',
    async ({ delayMs, expectedHeading }) => {
      const emitBackEvent = spyOnBackHandler();
      await openMission();
      await emitBackEvent();
      await advanceTimers(delayMs);

      await emitBackEvent();

      expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    },
  );
});

describe('cues', () => {
  async function advanceToExhale() {
    await advanceTimers(4000);
    await advanceTimers(2000);
  }

  test('plays a haptic for each breath phase', async () => {
    const app = await openMission();

    await advanceToExhale();

    expect(app.services.haptics.playedEffects).toEqual(['inhale', 'hold', 'exhale']);
  });

  test('plays a haptic when the step changes', async () => {
    const app = await openMission();

    await app.suspendApp(60_000);

    expect(app.services.haptics.playedEffects).toEqual(['inhale', 'stepChange']);
  });

  test('plays no haptic after haptics are turned off', async () => {
    const app = await openMission();
    await pressElement(screen.getByRole('switch', { name: 'Haptics' }));

    await advanceToExhale();

    expect(app.services.haptics.playedEffects).toEqual(['inhale']);
  });

  test('announces each breath phase', async () => {
    await openMission();

    await advanceToExhale();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Breathe in. Unclench your jaw. Let each breath out take longer than the breath in.',
      'Hold',
      'Breathe out',
    ]);
  });

  test('announces the user’s reasons with the reframe', async () => {
    const app = await openMission({ reasons: ['To run again'] });

    await app.suspendApp(REFRAME_START_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Keep the pause.*To run again$/s),
    );
  });
});

test('shows the user’s reasons in the reframe', async () => {
  const app = await openMission({ reasons: ['To run again'] });

  await app.suspendApp(REFRAME_START_MS);

  expect(screen.getByText('“To run again”')).toBeOnTheScreen();
});

test('shows every reason in a short viewport', async () => {
  const profile = buildProfile({ reasons: ['Sleep', 'Money'] });
  const app = await renderApp({ records: { profile }, window: SMALL_WINDOW });
  await startSosMission(PROTOCOL_TITLE);

  await app.suspendApp(REFRAME_START_MS);

  expect(screen.getAllByText(/^“(Sleep|Money)”$/)).toHaveLength(2);
});

test('keeps the display on during the steps', async () => {
  const app = await openMission();

  expect(app.services.keepAwake.isActive).toBe(true);
});

test.each([
  ['the steps end', completeSosSteps],
  ['the mission is closed', () => pressButton('Close')],
])('lets the display sleep when %s', async (_, leaveSteps) => {
  const app = await openMission();

  await leaveSteps(app);

  expect(app.services.keepAwake.isActive).toBe(false);
});

test('returns to the tiles from an automatically selected protocol', async () => {
  await renderHomePage();
  await startSosMission('Not sure');

  await pressButton('Pick another');

  expect(screen.getByRole('heading', { name: 'What’s pulling at you?' })).toBeOnTheScreen();
});
