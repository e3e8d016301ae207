import { createPushGateway } from './createPushGateway';

function createGateway({ currentStatus, statusAfterRequest }) {
  return createPushGateway({
    notificationModule: {
      onBackgroundEvent: () => {},
      getNotificationSettings: async () => ({ authorizationStatus: currentStatus }),
      requestPermission: async () => ({ authorizationStatus: statusAfterRequest }),
    },
  });
}

test.each([
  { name: 'NOT_DETERMINED', currentStatus: -1, expected: 'undetermined' },
  { name: 'DENIED', currentStatus: 0, expected: 'denied' },
  { name: 'AUTHORIZED', currentStatus: 1, expected: 'granted' },
  { name: 'PROVISIONAL', currentStatus: 2, expected: 'granted' },
])('getPermissionStatus maps $name to $expected', async ({ currentStatus, expected }) => {
  const gateway = createGateway({ currentStatus });

  expect(await gateway.getPermissionStatus()).toBe(expected);
});

test('requestPermission returns the status after the system prompt', async () => {
  const gateway = createGateway({ currentStatus: -1, statusAfterRequest: 1 });

  expect(await gateway.requestPermission()).toBe('granted');
});
