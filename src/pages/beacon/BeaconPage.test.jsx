import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { buildSignal, buildSignals } from '../../../test/factories/signals';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { openBeacon, pullToRefresh, renderAppWithBeacon } from '../../../test/flows/openBeacon';
import { queryButton } from '../../../test/support/queries';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_MINUTE } from '../../shared/utils/calendar';

const OFFLINE_MESSAGE = 'Beacon unreachable — showing last loaded signals.';

const scrollToEnd = () => fireEvent(screen.getByLabelText('Signals'), 'endReached');

describe('five minutes before it unlocks', () => {
  async function openLockedBeacon() {
    const profile = buildProfile({ quitAt: getTimestampDaysAgo(2) + 5 * MS_PER_MINUTE });
    await renderAppWithBeacon({ records: { profile }, signals: buildSignals(1) });
    await pressButton('Beacon, locked');
  }

  test('counts down to the opening time', async () => {
    await openLockedBeacon();

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByText('Opens in 4 min')).toBeOnTheScreen();
  });

  test('shows the opening time', async () => {
    await openLockedBeacon();

    expect(screen.getByText('Today at 3:05 pm')).toBeOnTheScreen();
  });

  test('loads the feed when the countdown ends', async () => {
    await openLockedBeacon();

    await advanceTimers(5 * MS_PER_MINUTE);

    expect(screen.getByText('Signal 1')).toBeOnTheScreen();
  });
});

describe('the feed', () => {
  test('shows the day, product and age of a signal', async () => {
    await openBeacon({ signals: [buildSignal({ day: -9, createdAt: NOW - 4 * MS_PER_MINUTE })] });

    expect(screen.getByRole('img', { name: 'Day −9' })).toBeOnTheScreen();
    expect(screen.getByText('Vapes')).toBeOnTheScreen();
    expect(screen.getByText('4 min ago')).toBeOnTheScreen();
  });

  test('shows a loading state until the first page arrives', async () => {
    const { beaconClient } = await renderAppWithBeacon();
    beaconClient.setLatency(1000);

    await pressButton('Beacon');

    expect(screen.getByText('Checking for new signals…')).toBeOnTheScreen();
  });

  test('shows an empty state without signals', async () => {
    await openBeacon();

    expect(screen.getByRole('heading', { name: 'All quiet out here' })).toBeOnTheScreen();
  });

  test('shows new signals after a pull', async () => {
    const { beaconClient } = await openBeacon();
    beaconClient.addSignals(buildSignals(1));

    await pullToRefresh();

    expect(screen.getByText('Signal 1')).toBeOnTheScreen();
  });

  test('appends the next page at the end of the list', async () => {
    await openBeacon({ signals: buildSignals(5) });

    await scrollToEnd();

    expect(screen.getAllByText(/^Signal \d$/)).toHaveLength(5);
  });

  test('reports a page that failed to load', async () => {
    const { beaconClient } = await openBeacon({ signals: buildSignals(5) });
    beaconClient.setFailure('unreachable');

    await scrollToEnd();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t load older signals/);
  });

  test('retries a failed page on request', async () => {
    const { beaconClient } = await openBeacon({ signals: buildSignals(5) });
    beaconClient.setFailure('unreachable');
    await scrollToEnd();
    beaconClient.clearFailures();

    await pressButton('Load older signals');

    expect(screen.getByText('Signal 5')).toBeOnTheScreen();
  });

  test('links to the helplines', async () => {
    await openBeacon();

    await pressButton('Talk to a person');

    expect(screen.getByRole('heading', { name: 'Talk to a person' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function reopenBeaconOffline(signals) {
    const app = await openBeacon({ signals });
    await app.restartApp();
    app.beaconClient.setFailure('unreachable');
    await pressButton('Beacon');
    return app;
  }

  test('shows the offline message with cached signals', async () => {
    await reopenBeaconOffline(buildSignals(1));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('shows the signals loaded before a restart', async () => {
    await reopenBeaconOffline(buildSignals(1));

    expect(screen.getByText('Signal 1')).toBeOnTheScreen();
  });

  test('shows an error state without cached signals', async () => {
    await reopenBeaconOffline([]);

    expect(screen.getByRole('heading', { name: 'Beacon unreachable' })).toBeOnTheScreen();
  });

  test('does not offer the composer', async () => {
    await reopenBeaconOffline([]);

    expect(queryButton('Send a signal')).not.toBeOnTheScreen();
  });

  test('removes the notice after a successful retry', async () => {
    const { beaconClient } = await reopenBeaconOffline(buildSignals(1));
    beaconClient.clearFailures();

    await pressButton('Try again');

    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('dates a signal that is two weeks old', async () => {
  await openBeacon({ signals: [buildSignal({ createdAt: getTimestampDaysAgo(14) })] });

  expect(screen.getByText('Dec 25, 2026')).toBeOnTheScreen();
});
