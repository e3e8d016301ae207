import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { buildProfile } from '../factories/profiles';
import { getTimestampDaysAgo } from '../factories/time';
import { fakeNativeComponents } from '../fakes/fakeNativeComponents';
import { SAFE_AREA_METRICS } from '../fakes/safeAreaMetrics';
import { createTestServices } from './createTestStore';
import { readStoredRecords } from './storedRecords';
import { advanceTimers } from './timers';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const SMALL_WINDOW = { width: 320, height: 568 };

/**
 * Renders the whole app on fake services. `window` overrides fields of DEFAULT_WINDOW; the other
 * options are those of createTestServices.
 */
export async function renderApp({ nativeComponents, window, ...serviceOptions } = {}) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...window } });
  const services = await createTestServices(serviceOptions);

  async function renderRoot() {
    await render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <App
          services={services}
          nativeComponents={{ ...fakeNativeComponents, ...nativeComponents }}
        />
      </SafeAreaProvider>,
    );
    await advanceTimers(0);
  }

  await renderRoot();

  return {
    services,
    readRecords: () => readStoredRecords(services.storage),

    /** Delivers `url` to the running app, as a tap on a widget does. */
    openLink: url => act(async () => services.linking.receiveUrl(url)),

    /** Unmounts the app and renders it again `closedDurationMs` later. */
    async restartApp(closedDurationMs = 0) {
      await screen.unmount();
      services.clock.advanceTime(closedDurationMs);
      await renderRoot();
    },

    /** Sends the app to the background and returns to it `durationMs` later. */
    async suspendApp(durationMs) {
      await act(async () => services.appState.setState('background'));
      services.clock.advanceTime(durationMs);
      await act(async () => services.appState.setState('active'));
    },
  };
}

/**
 * Renders the app for a user who quit `day` days before NOW. `profile` overrides fields of
 * buildProfile, and `records.profile` replaces it; the other options are those of renderApp.
 */
export function renderAppOnDay(day, { profile, records, ...options } = {}) {
  return renderApp({
    records: {
      profile: buildProfile({ quitAt: getTimestampDaysAgo(day), ...profile }),
      ...records,
    },
    ...options,
  });
}
