import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { buildSosSessions } from '../../../test/factories/sosSessions';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import {
  completeSosSteps,
  pressProtocolTile,
  startSosMission,
} from '../../../test/flows/sosActions';
import { getHomeTab } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import {
  pressButton,
  pressCheckbox,
  pressElement,
  pressRadio,
} from '../../../test/support/userActions';

async function openSosMission(records) {
  const app = await renderApp({ records: { profile: buildProfile(), ...records } });
  await startSosMission('Stress spike');
  return app;
}

async function openOutcomeScreen(records) {
  const app = await openSosMission(records);
  await completeSosSteps(app);
  return app;
}

async function rateCraving({ before, after }) {
  await pressRadio(`Craving before: ${before}`);
  await pressRadio(`Craving now: ${after}`);
}

describe('the rating of the first step', () => {
  beforeEach(async () => {
    const app = await openSosMission();
    await pressRadio('Strong');
    await completeSosSteps(app);
  });

  test('prefills "Before"', () => {
    expect(screen.getByRole('radio', { name: 'Before: 8' })).toBeOnTheScreen();
  });

  test('starts the scale at "Now"', () => {
    expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
  });
});

describe('the scale', () => {
  test('lists its options in ascending order', async () => {
    await openOutcomeScreen();

    expect(screen.getByLabelText('Craving before')).toHaveTextContent('012345678910');
  });

  test('announces that it has moved on to "Now"', async () => {
    await openOutcomeScreen();

    await pressRadio('Craving before: 0');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Craving now',
      { queue: true },
    );
  });

  test('rates only "Before" on a double tap', async () => {
    await openOutcomeScreen();
    const event = { nativeEvent: { pageX: 200, pageY: 400 } };

    await pressElement(screen.getByRole('radio', { name: 'Craving before: 8' }), event);
    await pressElement(screen.getByRole('radio', { name: 'Craving now: 8' }), event);

    expect(screen.getByRole('radio', { name: 'Now' })).toBeOnTheScreen();
  });

  test('stays on "Before" when that is corrected after "Now" is rated', async () => {
    await openOutcomeScreen();
    await rateCraving({ before: 8, after: 0 });

    await pressRadio('Before: 8');
    await pressRadio('Craving before: 9');

    expect(screen.getByRole('radio', { name: 'Before: 9' })).toBeChecked();
  });
});

test.each([
  { before: 8, after: 3, expected: 'Down 5 since you started.' },
  { before: 6, after: 6, expected: 'No change yet. Some take longer.' },
  { before: 0, after: 0, expected: 'Calm before and calm now.' },
  { before: 5, after: 7, expected: 'Up 2. Some peak before they ease.' },
])('describes a change from $before to $after', async ({ expected, ...ratings }) => {
  await openOutcomeScreen();

  await rateCraving(ratings);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('hides the triggers until "Now" is rated', async () => {
  await openOutcomeScreen();

  await pressRadio('Craving before: 8');

  expect(screen.queryByRole('checkbox', { name: 'Coffee' })).not.toBeOnTheScreen();
});

test('shows the triggers on request without a rating', async () => {
  await openOutcomeScreen();

  await pressButton('Add what set it off');

  expect(screen.getByRole('checkbox', { name: 'Coffee' })).toBeOnTheScreen();
});

test('saves the ratings, triggers and outcome', async () => {
  const app = await openOutcomeScreen();
  await rateCraving({ before: 8, after: 0 });
  await pressCheckbox('Coffee');

  await pressButton('It passed');

  expect((await app.readRecords()).sosSessions).toMatchObject([
    { before: 8, after: 0, triggerIds: ['coffee'], outcome: 'passed' },
  ]);
});

test('keeps the answers for a retry after a failed write', async () => {
  const app = await openOutcomeScreen();
  await rateCraving({ before: 7, after: 8 });
  app.services.storage.failCalls(['setMany']);
  await pressButton('I slipped');
  app.services.storage.clearFailures();

  await pressButton('I slipped');

  expect(await app.readRecords()).toMatchObject({
    sosSessions: [{ before: 7, after: 8, outcome: 'slipped' }],
    logEntries: [{ kind: 'slip' }],
  });
});

test('starts a second session for a user who is still craving', async () => {
  const app = await openOutcomeScreen();
  await rateCraving({ before: 8, after: 7 });

  await pressButton('Still craving? Run another');
  await pressProtocolTile('Buy-urge');

  expect((await app.readRecords()).sosSessions).toMatchObject([
    { protocolId: 'stress-spike', after: 7, outcome: 'abandoned' },
    { protocolId: 'buy-urge', after: null },
  ]);
});

describe('after a passed session', () => {
  test('shows both ratings', async () => {
    await openOutcomeScreen();
    await rateCraving({ before: 8, after: 3 });

    await pressButton('It passed');

    expect(screen.getByLabelText('Craving 8 before, 3 now')).toBeOnTheScreen();
  });

  test('counts all passed sessions', async () => {
    await openOutcomeScreen({
      sosSessions: buildSosSessions('buy-urge', { passed: 2, slipped: 1 }),
    });

    await pressButton('It passed');

    expect(screen.getByLabelText('3 cravings outlasted')).toBeOnTheScreen();
  });

  test('acknowledges a rating that did not drop', async () => {
    await openOutcomeScreen();
    await rateCraving({ before: 6, after: 6 });

    await pressButton('It passed');

    expect(screen.getByText(/It didn’t ease/)).toBeOnTheScreen();
  });

  test('returns to the tabs', async () => {
    await openOutcomeScreen();
    await pressButton('It passed');

    await pressButton('Done');

    expect(getHomeTab()).toBeSelected();
  });

  test('can reopen the tiles', async () => {
    await openOutcomeScreen();
    await pressButton('It passed');

    await pressButton('Still craving? Run another');

    expect(screen.getByRole('heading', { name: 'What’s pulling at you?' })).toBeOnTheScreen();
  });
});

describe('after a slipped session', () => {
  test('opens Slip Review', async () => {
    await openOutcomeScreen();

    await pressButton('I slipped');

    expect(screen.getByRole('heading', { name: 'Course correction' })).toBeOnTheScreen();
  });

  test('keeps one slip entry when Slip Review is dismissed', async () => {
    const app = await openOutcomeScreen();
    await pressButton('I slipped');

    await pressButton('Close');

    expect((await app.readRecords()).logEntries).toMatchObject([{ kind: 'slip', amount: 1 }]);
  });

  test('skips Slip Review before the quit date', async () => {
    await openOutcomeScreen({ profile: buildProfile({ quitAt: getTimestampDaysAgo(-3) }) });

    await pressButton('I used');

    expect(screen.getByRole('heading', { name: 'That was still practice' })).toBeOnTheScreen();
  });
});

test('states that nicotine replacement is not a slip', async () => {
  await openOutcomeScreen();

  expect(screen.getByText(/^Nicotine replacement.* aren’t slips/)).toBeOnTheScreen();
});
