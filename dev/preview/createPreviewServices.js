import { getCountry, getCurrencies, getLocales, uses24HourClock } from 'react-native-localize';

import { readLocale } from '../../src/services/device/readLocale';
import { buildPurchase } from '../../test/factories/premium';
import { NOW } from '../../test/factories/time';
import { createFakeLinking } from '../../test/fakes/createFakeLinking';
import { createFakePushGateway } from '../../test/fakes/createFakePushGateway';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createFakeWidget } from '../../test/fakes/createFakeWidget';
import { writeStoredRecords } from '../../test/support/storedRecords';
import { browserFileSystem } from './browserFileSystem';
import { readClockOffset, saveClockOffset } from './clockOffset';
import { createPreviewBeaconClient } from './createPreviewBeaconClient';
import { createPreviewBilling } from './createPreviewBilling';
import { readDeviceState, resetDeviceState, updateDeviceState } from './deviceState';
import { FIXTURES } from './fixtureRegistry';
import { takeFixtureName } from './takeFixtureName';

const STORAGE_KEY = 'landfall.storage';

function createBrowserStorage() {
  return createFakeStorage({
    initialValues: JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
    onChange: values => localStorage.setItem(STORAGE_KEY, JSON.stringify(values)),
  });
}

function createBrowserLinking() {
  return { ...createFakeLinking(), openURL: async url => window.open(url, '_blank', 'noopener') };
}

/** Returns the app store purchases that agree with the fixture's `cachedEntitlement`. */
function listFixturePurchases({ cachedEntitlement }) {
  return cachedEntitlement ? [buildPurchase({ productId: cachedEntitlement.productId })] : [];
}

/** Returns stand-ins whose data, purchases and device state survive a reload. A fixture resets them. */
export async function createPreviewServices() {
  const fixtureName = takeFixtureName();
  if (fixtureName !== null) {
    resetDeviceState();
  }
  const { isOnline, permissionStatus } = readDeviceState();
  const beaconClient = createPreviewBeaconClient();
  const platform = navigator.userAgent.includes('Android') ? 'android' : 'ios';
  const services = createFakeServices({
    now: fixtureName === null ? Date.now() + readClockOffset() : NOW,
    beaconClient,
    billing: createPreviewBilling({ platform }),
    fileSystem: browserFileSystem,
    linking: createBrowserLinking(),
    locale: readLocale({
      localizeModule: { getCountry, getCurrencies, getLocales, uses24HourClock },
    }),
    pushGateway: createFakePushGateway(beaconClient, {
      initialPermissionStatus: permissionStatus,
      onPermissionChange: status => updateDeviceState({ permissionStatus: status }),
    }),
    sharing: { share: ({ message }) => navigator.clipboard.writeText(message) },
    storage: createBrowserStorage(),
    supportEmail: 'support@example.test',
    widget: createFakeWidget({ platform }),
  });
  services.beaconClient.setOnline(isOnline);
  services.billing.setOnline(isOnline);

  if (fixtureName !== null) {
    if (!(fixtureName in FIXTURES)) {
      throw new Error(`Unknown fixture "${fixtureName}"; use one of ${Object.keys(FIXTURES)}`);
    }
    const records = FIXTURES[fixtureName]();
    await writeStoredRecords(services.storage, records);
    services.billing.setPurchases(listFixturePurchases(records));
    saveClockOffset(services.clock);
  }
  return services;
}
