import { act, screen } from '@testing-library/react-native';

import { buildProfile } from '../factories/records';
import { getTimestampDaysAgo } from '../factories/time';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Launches the app on Day 12 with `signals` on the server. `records` are added to the profile. */
export async function renderAppWithBeacon({ signals = [], records, ...serviceOptions } = {}) {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(12) });
  const app = await renderApp({ records: { profile, ...records }, ...serviceOptions });
  const { beaconClient } = app.services;
  beaconClient.addSignals(signals);
  return { ...app, beaconClient };
}

/** Takes the options of renderAppWithBeacon. */
export async function openBeacon(options) {
  const app = await renderAppWithBeacon(options);
  await pressButton('Beacon');
  return app;
}

export function pullToRefresh() {
  return act(() => screen.getByLabelText('Signals').props.refreshControl.props.onRefresh());
}
