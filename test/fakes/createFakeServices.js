import { createFakeAccessibilityInfo } from './createFakeAccessibilityInfo';
import { createFakeAppState } from './createFakeAppState';
import { createFakeBeaconClient } from './createFakeBeaconClient';
import { createFakeBilling } from './createFakeBilling';
import { createFakeClock } from './createFakeClock';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeLinking } from './createFakeLinking';
import { createFakePushGateway } from './createFakePushGateway';
import { createFakeSharing } from './createFakeSharing';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWidget } from './createFakeWidget';

export const US_LOCALE = {
  languageTag: 'en-US',
  countryCode: 'US',
  currency: 'USD',
  uses24HourClock: false,
};

function createFakeHaptics() {
  const playedEffects = [];
  return { playedEffects, playEffect: effectName => playedEffects.push(effectName) };
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

/** Returns a stand-in for each service of index.js, with the clock at `now`. */
export function createFakeServices({ now, ...overrides }) {
  const clock = createFakeClock(now);
  const beaconClient = overrides.beaconClient ?? createFakeBeaconClient(clock);
  return {
    accessibilityInfo: createFakeAccessibilityInfo(),
    appState: createFakeAppState(),
    beaconClient,
    billing: createFakeBilling(),
    clock,
    fileSystem: createFakeFileSystem(),
    generateId: () => crypto.randomUUID(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    locale: US_LOCALE,
    pushGateway: createFakePushGateway(beaconClient),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    supportEmail: null,
    widget: createFakeWidget(),
    ...overrides,
  };
}
