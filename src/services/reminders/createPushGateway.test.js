import { NOW } from '../../../test/factories/time';
import { createFakeBeaconClient } from '../../../test/fakes/createFakeBeaconClient';
import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { createFakeNotificationModule } from '../../../test/fakes/createFakeNotificationModule';
import { createPushGateway } from './createPushGateway';

const NOTIFICATION = {
  id: 'first',
  at: Date.parse('2027-01-09T09:00-05:00'),
  url: 'landfall://home',
  title: 'Title',
  body: 'Body',
};
const EVENT_DETAIL = { notification: { data: { url: 'landfall://plans' } } };
const PRESS_EVENT = { type: 1, detail: EVENT_DETAIL };
const DELIVERED_EVENT = { type: 3, detail: EVENT_DETAIL };

function createGateway(moduleOverrides) {
  const clock = createFakeClock(NOW);
  const beaconClient = createFakeBeaconClient(clock);
  const notificationModule = createFakeNotificationModule(moduleOverrides);
  const gateway = createPushGateway({ notificationModule, beaconClient, clock });
  return { gateway, notificationModule, beaconClient };
}

describe('permission', () => {
  test.each([
    { name: 'NOT_DETERMINED', authorizationStatus: -1, expected: 'undetermined' },
    { name: 'DENIED', authorizationStatus: 0, expected: 'denied' },
    { name: 'AUTHORIZED', authorizationStatus: 1, expected: 'granted' },
    { name: 'PROVISIONAL', authorizationStatus: 2, expected: 'granted' },
  ])('getPermissionStatus maps $name to $expected', async ({ authorizationStatus, expected }) => {
    const { gateway } = createGateway({
      getNotificationSettings: async () => ({ authorizationStatus }),
    });

    expect(await gateway.getPermissionStatus()).toBe(expected);
  });

  test('a blocked Android channel is "denied"', async () => {
    const { gateway } = createGateway({
      getNotificationSettings: async () => ({ authorizationStatus: 1 }),
      isChannelBlocked: async () => true,
    });

    expect(await gateway.getPermissionStatus()).toBe('denied');
  });

  test('requestPermission returns the status after the system prompt', async () => {
    const { gateway } = createGateway({
      requestPermission: async () => ({ authorizationStatus: 1 }),
    });

    expect(await gateway.requestPermission()).toBe('granted');
  });
});

describe('schedule', () => {
  test('creates a one-time trigger with an inexact alarm', async () => {
    const { gateway, notificationModule } = createGateway();

    await gateway.schedule([NOTIFICATION]);

    const [{ trigger }] = await notificationModule.getTriggerNotifications();
    expect(trigger).toEqual({ type: 0, timestamp: NOTIFICATION.at, alarmManager: { type: 1 } });
  });

  test('creates the Android channel that the notification names', async () => {
    const { gateway, notificationModule } = createGateway();

    await gateway.schedule([NOTIFICATION]);

    const [{ notification }] = await notificationModule.getTriggerNotifications();
    expect(notificationModule.createChannel.mock.calls).toMatchObject([[{ id: 'reminders' }]]);
    expect(notification.android).toEqual({ channelId: 'reminders', smallIcon: 'ic_notification' });
  });

  test.each([[['second']], [[]]])('replaces the pending notifications with %p', async ids => {
    const { gateway, notificationModule } = createGateway();
    await gateway.schedule([NOTIFICATION]);

    await gateway.schedule(ids.map(id => ({ ...NOTIFICATION, id })));

    const pending = await notificationModule.getTriggerNotifications();
    expect(pending.map(({ notification }) => notification.id)).toEqual(ids);
  });

  test('a background delivery after travel restores the local time of the rest', async () => {
    const { gateway, notificationModule } = createGateway();
    await gateway.schedule([NOTIFICATION]);
    setTimeZone('America/Los_Angeles');

    await notificationModule.emitBackgroundEvent(DELIVERED_EVENT);

    const [{ trigger }] = await notificationModule.getTriggerNotifications();
    expect(trigger.timestamp).toBe(Date.parse('2027-01-09T09:00-08:00'));
  });
});

describe('taps', () => {
  test.each([
    [EVENT_DETAIL, 'landfall://plans'],
    [null, null],
  ])('getInitialUrl maps %j to %p', async (initialNotification, expected) => {
    const { gateway } = createGateway({ getInitialNotification: async () => initialNotification });

    expect(await gateway.getInitialUrl()).toBe(expected);
  });

  describe.each(['emitForegroundEvent', 'emitBackgroundEvent'])('through %s', emitMethodName => {
    test('only a press reaches the listener', async () => {
      const { gateway, notificationModule } = createGateway();
      const listener = jest.fn();
      gateway.addUrlListener(listener);

      await notificationModule[emitMethodName](DELIVERED_EVENT);
      await notificationModule[emitMethodName](PRESS_EVENT);

      expect(listener.mock.calls).toEqual([['landfall://plans']]);
    });

    test('a removed listener is not called', async () => {
      const { gateway, notificationModule } = createGateway();
      const listener = jest.fn();
      gateway.addUrlListener(listener).remove();

      await notificationModule[emitMethodName](PRESS_EVENT);

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('registration', () => {
  test('register passes the token and times to the Beacon client', async () => {
    const { gateway, beaconClient } = createGateway();

    await gateway.register('anon', 'token', ['09:00']);

    expect(beaconClient.calls).toEqual([
      {
        methodName: 'registerDevice',
        anonId: 'anon',
        argument: { pushToken: 'token', reminderTimes: ['09:00'] },
      },
    ]);
  });

  test('unregister reports a confirmed deletion', async () => {
    const { gateway } = createGateway();

    expect(await gateway.unregister('anon')).toEqual({ ok: true });
  });

  test('unregister deletes the device on the server', async () => {
    const { gateway, beaconClient } = createGateway();

    await gateway.unregister('anon');

    expect(beaconClient.calls).toEqual([{ methodName: 'deleteDevice', anonId: 'anon' }]);
  });

  test('unregister reports an unreachable server', async () => {
    const { gateway, beaconClient } = createGateway();
    beaconClient.setFailure('unreachable');

    expect(await gateway.unregister('anon')).toMatchObject({ ok: false });
  });

  test('unregister keeps the pending notifications', async () => {
    const { gateway, notificationModule } = createGateway();
    await gateway.schedule([NOTIFICATION]);

    await gateway.unregister('anon');

    expect(await notificationModule.getTriggerNotifications()).toHaveLength(1);
  });
});
