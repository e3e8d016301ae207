import { act, screen } from '@testing-library/react-native';

import { renderAppOnDay } from '../support/renderApp';
import { pressButton } from '../support/userActions';

/** Renders Day 12 with `signals` on the server. The other options are those of renderAppOnDay. */
export async function renderAppWithBeacon({ signals = [], ...options } = {}) {
  const app = await renderAppOnDay(12, options);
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
