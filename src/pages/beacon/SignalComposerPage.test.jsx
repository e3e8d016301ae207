import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { openBeacon } from '../../../test/flows/openBeacon';
import { queryButton } from '../../../test/support/queries';
import { advanceTimers } from '../../../test/support/timers';
import {
  enterText,
  pressButton,
  pressButtonWithoutWaiting,
  pressRadio,
} from '../../../test/support/userActions';

async function openComposer(records) {
  const app = await openBeacon({ records: { hasAcceptedBeaconRules: true, ...records } });
  await pressButton('Send a signal');
  return app;
}

async function sendSignal(text) {
  await enterText('Your signal', text);
  await pressButton('Send signal');
}

test('a sent signal appears in the feed as the user’s own', async () => {
  await openComposer();

  await sendSignal('Coffee without one.');

  expect(screen.getByRole('img', { name: 'Day 12' })).toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(screen.getByText('Coffee without one.')).toBeOnTheScreen();
});

test('a post carries the trimmed text, the product and a negative day before the quit date', async () => {
  const profile = buildProfile({
    nicotineType: 'snus',
    quitAt: getTimestampDaysAgo(-5),
    createdAt: getTimestampDaysAgo(3),
  });
  const { beaconClient } = await openComposer({ profile });

  await sendSignal('  Getting ready.\n');

  expect(beaconClient.listCalls('postSignal')).toMatchObject([
    { argument: { day: -5, nicotineType: 'snus', text: 'Getting ready.' } },
  ]);
});

test('a prompt changes the placeholder', async () => {
  await openComposer();

  await pressRadio('A tip');

  expect(screen.getByPlaceholderText(/^What helped you/)).toBeOnTheScreen();
});

test.each([
  { length: 140, expectedText: '0 left' },
  { length: 141, expectedText: '1 over' },
])('the counter shows "$expectedText" for $length emoji', async ({ length, expectedText }) => {
  await openComposer();

  await enterText('Your signal', '🚀'.repeat(length));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('140 emoji fit in a signal', async () => {
  await openComposer();

  await sendSignal('🚀'.repeat(140));

  expect(screen.getByRole('alert')).toHaveTextContent('Signal sent.');
});

describe.each([
  ['blank', ' \n', 'Write a few words.'],
  ['too long', 'a'.repeat(141), 'Keep it to 140 characters. This is 1 over.'],
])('text that is %s', (_, text, message) => {
  test('is refused with a message', async () => {
    await openComposer();

    await sendSignal(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('sends no request', async () => {
    const { beaconClient } = await openComposer();

    await sendSignal(text);

    expect(beaconClient.listCalls('postSignal')).toEqual([]);
  });
});

describe.each([
  ['refused', { message: 'Remove the link.' }, 'Remove the link.'],
  ['rateLimited', { retryAfterMs: 1_470_000 }, 'That’s the limit for now. Try again in 25 min.'],
  ['rateLimited', {}, 'That’s the limit for now. Wait a little, then try again.'],
  ['banned', {}, 'This phone can no longer take part in Beacon. You can still read signals.'],
  ['unreachable', {}, 'Couldn’t reach Beacon. Check your connection and try again.'],
])('the failure %s %j', (reason, details, message) => {
  test('is explained', async () => {
    const { beaconClient } = await openComposer();
    beaconClient.setFailure(reason, details);

    await sendSignal('My draft');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('keeps the draft', async () => {
    const { beaconClient } = await openComposer();
    beaconClient.setFailure(reason, details);

    await sendSignal('My draft');

    expect(screen.getByLabelText('Your signal')).toHaveDisplayValue('My draft');
  });
});

test('a ban disables sending', async () => {
  const { beaconClient } = await openComposer();
  beaconClient.setFailure('banned');

  await sendSignal('My draft');

  expect(queryButton('Send signal')).toBeDisabled();
});

describe('while a post is pending', () => {
  async function startSlowPost() {
    const { beaconClient } = await openComposer();
    beaconClient.setLatency(5000);
    await enterText('Your signal', 'Slow');
    await pressButtonWithoutWaiting('Send signal');
    return beaconClient;
  }

  test('a second press sends nothing', async () => {
    const beaconClient = await startSlowPost();

    await pressButtonWithoutWaiting('Send signal');

    expect(beaconClient.listCalls('postSignal')).toHaveLength(1);
  });

  test('closing the composer leaves the feed open after the response', async () => {
    await startSlowPost();

    await pressButton('Close');
    await pressButton('Discard');
    await advanceTimers(5000);

    expect(screen.getByRole('heading', { name: 'Beacon' })).toBeOnTheScreen();
  });
});

describe('a draft that mentions self-harm', () => {
  const CRISIS_TEXT = 'I feel suicidal';

  beforeEach(() => openComposer());

  test('links to the helplines with the crisis line first', async () => {
    await enterText('Your signal', CRISIS_TEXT);

    await pressButton('Talk to a person');

    expect(screen.getAllByRole('button', { name: /^Call / })[0]).toHaveTextContent('Call 988');
  });

  test('announces the crisis line', async () => {
    await enterText('Your signal', CRISIS_TEXT);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringContaining('A crisis line can talk with you now.'),
      { queue: true },
    );
  });

  test('keeps the keyboard open', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await enterText('Your signal', CRISIS_TEXT);

    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  test('can still be sent', async () => {
    await sendSignal(CRISIS_TEXT);

    expect(screen.getByRole('alert')).toHaveTextContent('Signal sent.');
  });

  test('no longer offers the helplines once it is reworded', async () => {
    await enterText('Your signal', CRISIS_TEXT);

    await enterText('Your signal', 'I feel tired');

    expect(queryButton('Talk to a person')).not.toBeOnTheScreen();
  });
});
