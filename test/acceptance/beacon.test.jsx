import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/shared/utils/calendar';
import { buildProfile } from '../factories/profiles';
import { buildSignal } from '../factories/signals';
import { getTimestampDaysAgo } from '../factories/time';
import { openBeacon, pullToRefresh, renderAppWithBeacon } from '../flows/openBeacon';
import { pressButton } from '../support/userActions';

const SIGNAL = buildSignal({ text: 'The fog does lift.' });

function renderAppWithLockedBeacon() {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(1) });
  return renderAppWithBeacon({ records: { profile }, signals: [SIGNAL] });
}

async function flagSignalAs(beaconClient, anonIds) {
  for (const anonId of anonIds) {
    await beaconClient.registerDevice(anonId);
    await beaconClient.flagSignal(anonId, SIGNAL.id);
  }
}

test('Beacon is locked on day 1', async () => {
  await renderAppWithLockedBeacon();

  await pressButton('Beacon, locked');

  expect(screen.getByText('Opens in 1 d')).toBeOnTheScreen();
  expect(screen.queryByText('The fog does lift.')).not.toBeOnTheScreen();
});

test('a locked Beacon sends nothing', async () => {
  const { beaconClient } = await renderAppWithLockedBeacon();

  await pressButton('Beacon, locked');

  expect(beaconClient.calls).toEqual([]);
});

test('an unlocked Beacon sends nothing before it is opened', async () => {
  const { beaconClient, restartApp } = await renderAppWithLockedBeacon();

  await restartApp(MS_PER_DAY);

  expect(beaconClient.calls).toEqual([]);
});

test('Beacon loads on day 2', async () => {
  const { suspendApp } = await renderAppWithLockedBeacon();
  await suspendApp(MS_PER_DAY);

  await pressButton('Beacon');

  expect(screen.getByText('The fog does lift.')).toBeOnTheScreen();
});

test('a refresh drops a signal that the server has hidden', async () => {
  const { beaconClient } = await openBeacon({ signals: [SIGNAL] });
  await flagSignalAs(beaconClient, ['a', 'b', 'c']);

  await pullToRefresh();

  expect(screen.queryByText('The fog does lift.')).not.toBeOnTheScreen();
});
