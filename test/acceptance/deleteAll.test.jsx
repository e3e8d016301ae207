import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../src/shared/utils/calendar';
import { buildCompleteHistory } from '../factories/badges';
import { createSubscribedBilling } from '../factories/premium';
import { buildSignal } from '../factories/signals';
import { completeOnboarding } from '../flows/completeOnboarding';
import { deleteAllData, openDataSettings } from '../flows/openDataSettings';
import { advanceTimers } from '../support/timers';
import { pressButton } from '../support/userActions';

const queryPendingNotice = () => screen.queryByText('Still deleting your Beacon data');

describe('a subscriber who has used every feature deletes all data', () => {
  let app;

  beforeEach(async () => {
    app = await openDataSettings({
      records: {
        ...buildCompleteHistory({ nicotineType: 'cigarette', isPremium: true }),
        beaconDevice: { anonId: 'old', isRegistered: true },
        cachedSignals: [buildSignal()],
      },
      billing: createSubscribedBilling(),
    });
    await deleteAllData();
  });

  test('the app returns to onboarding', () => {
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('no stored key is left, also after a restart and a return to the foreground', async () => {
    await app.restartApp();
    await app.suspendApp(MS_PER_MINUTE);
    await advanceTimers(MS_PER_MINUTE);

    expect(app.services.storage.getValues()).toEqual({});
  });

  test('the device is unregistered', () => {
    expect(app.services.pushGateway.listCalls('unregister')).toEqual([['old']]);
  });

  test('the reminders are cancelled at once', () => {
    expect(app.services.pushGateway.listScheduledNotifications()).toEqual([]);
  });

  test('the widget snapshot is emptied at once', () => {
    expect(app.services.widget.snapshots.at(-1).entries).toEqual([]);
  });

  test('Premium returns after onboarding', async () => {
    await completeOnboarding();

    const { cachedEntitlement } = await app.readRecords();
    expect(cachedEntitlement.productId).toBe('app.landfall.premium.yearly');
  });
});

describe('an offline user whose registration was never confirmed deletes all data', () => {
  let app;

  beforeEach(async () => {
    app = await openDataSettings({
      records: { beaconDevice: { anonId: 'old', isRegistered: false } },
    });
    app.services.beaconClient.setFailure('unreachable');
    await deleteAllData();
  });

  test('only the old anonId stays', () => {
    expect(app.services.storage.getValues()).toEqual({
      anonIdsToUnregister: '{"version":1,"data":["old"]}',
    });
  });

  test('the welcome page reports the pending deletion', () => {
    expect(queryPendingNotice()).toBeOnTheScreen();
  });

  test('Settings reports the pending deletion to the next profile', async () => {
    await completeOnboarding();

    await pressButton('Settings');

    expect(queryPendingNotice()).toBeOnTheScreen();
  });

  test.each([
    ['at launch', () => app.restartApp()],
    ['on return to the foreground', () => app.suspendApp(0)],
    ['within a minute', () => advanceTimers(MS_PER_MINUTE)],
  ])('the deletion completes %s once online', async (description, triggerRetry) => {
    app.services.beaconClient.clearFailures();

    await triggerRetry();

    expect(app.services.storage.getValues()).toEqual({});
    expect(queryPendingNotice()).not.toBeOnTheScreen();
  });
});

test('a delete-all sends nothing for a user who never opened Beacon', async () => {
  const { services } = await openDataSettings();

  await deleteAllData();

  expect(services.beaconClient.calls).toEqual([]);
});
