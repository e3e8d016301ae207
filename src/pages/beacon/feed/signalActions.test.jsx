import { screen } from '@testing-library/react-native';

import { buildSignal } from '../../../../test/factories/signals';
import { openBeacon, pullToRefresh } from '../../../../test/flows/openBeacon';
import { queryButton } from '../../../../test/support/queries';
import {
  pressButton,
  pressButtonWithoutWaiting,
  pressElement,
} from '../../../../test/support/userActions';

const RETRY_MESSAGE = 'Couldn’t reach Beacon. Check your connection and try again.';
const SIGNAL = buildSignal({ text: 'First', supportCount: 14, authorId: 'author' });

async function chooseOption(optionName) {
  await pressElement(screen.getAllByRole('button', { name: 'Signal options' })[0]);
  await pressButton(optionName);
}

async function flagFirstSignal() {
  await chooseOption(/^Flag signal/);
  await pressButton('Flag');
}

describe('support', () => {
  test('shows before the server answers', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setLatency(1000);

    await pressButtonWithoutWaiting('Send support, 14 so far');

    expect(screen.getByRole('button', { name: 'Support sent, 15 so far' })).toBeOnTheScreen();
  });

  test('is sent once for two presses', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    await pressButton('Send support, 14 so far');

    await pressButton('Support sent, 15 so far');

    expect(beaconClient.listCalls('supportSignal')).toHaveLength(1);
  });

  test('shows a retry message while offline', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setFailure('unreachable');

    await pressButton('Send support, 14 so far');

    expect(screen.getByRole('alert')).toHaveTextContent(RETRY_MESSAGE);
  });

  test('is reverted while offline', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setFailure('unreachable');

    await pressButton('Send support, 14 so far');

    expect(screen.getByRole('button', { name: 'Send support, 14 so far' })).toBeOnTheScreen();
  });

  test('reports a signal that the server no longer has', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setFailure('notFound');

    await pressButton('Send support, 14 so far');

    expect(screen.getByRole('alert')).toHaveTextContent('That signal is no longer on Beacon.');
  });

  test('removes a signal that the server no longer has', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setFailure('notFound');

    await pressButton('Send support, 14 so far');

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });
});

describe('a flag', () => {
  test('removes the signal', async () => {
    await openBeacon({ signals: [SIGNAL] });

    await flagFirstSignal();

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  test('keeps the signal out of the refreshed feed', async () => {
    await openBeacon({ signals: [SIGNAL] });
    await flagFirstSignal();

    await pullToRefresh();

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  test('shows a retry message while offline', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setFailure('unreachable');

    await flagFirstSignal();

    expect(screen.getByRole('alert')).toHaveTextContent(RETRY_MESSAGE);
  });

  test('keeps the signal while offline', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    beaconClient.setFailure('unreachable');

    await flagFirstSignal();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  test('is not sent when cancelled', async () => {
    const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
    await chooseOption(/^Flag signal/);

    await pressButton('Cancel');

    expect(beaconClient.listCalls('flagSignal')).toEqual([]);
  });
});

test('a block removes every signal of that author and no other', async () => {
  await openBeacon({
    signals: [
      SIGNAL,
      buildSignal({ text: 'Second' }),
      buildSignal({ text: 'Third', authorId: 'author' }),
    ],
  });
  await chooseOption(/^Block author/);

  await pressButton('Block');

  expect(screen.getByText(/^(First|Second|Third)$/)).toHaveTextContent('Second');
});

describe('the user’s own signal', () => {
  const records = { beaconDevice: { anonId: 'author', isRegistered: false } };

  test('shows its support without a button', async () => {
    await openBeacon({ signals: [SIGNAL], records });

    expect(screen.getByRole('img', { name: '14 pilots sent support' })).toBeOnTheScreen();
    expect(queryButton(/^Send support/)).not.toBeOnTheScreen();
  });

  test('can be deleted from the server', async () => {
    await openBeacon({ signals: [SIGNAL], records });
    await chooseOption(/^Delete signal/);

    await pressButton('Delete');
    await pullToRefresh();

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });
});
