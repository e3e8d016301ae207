import { buildProfile } from '../../../test/factories/profiles';
import { createTestStore } from '../../../test/support/createTestStore';
import { waitForSync } from '../../../test/support/timers';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../shared/utils/calendar';
import { startReminderSync } from './startReminderSync';

let stopSync;

async function startSync(configureStore = () => {}) {
  const testStore = await createTestStore({ records: { profile: buildProfile() } });
  const context = { ...testStore, pushGateway: testStore.services.pushGateway };
  context.pushGateway.setPermissionStatus('granted');
  configureStore(context);
  stopSync = startReminderSync(testStore);
  await waitForSync();
  return context;
}

function findFirstCheckIn(pushGateway) {
  return pushGateway.listScheduledNotifications().find(({ url }) => url === 'landfall://home');
}

afterEach(() => stopSync());

test('a denied permission schedules nothing', async () => {
  const { pushGateway } = await startSync(context =>
    context.pushGateway.setPermissionStatus('denied'),
  );

  expect(pushGateway.listScheduledNotifications()).toEqual([]);
});

test('granting the permission schedules the default check-in', async () => {
  const { pushGateway, services } = await startSync(context =>
    context.pushGateway.setPermissionStatus('denied'),
  );

  pushGateway.setPermissionStatus('granted');
  services.appState.setState('active');
  await waitForSync();

  expect(findFirstCheckIn(pushGateway).at).toBe(Date.parse('2027-01-09T09:00-05:00'));
});

test('scheduling sends nothing to Beacon', async () => {
  const { services } = await startSync();

  expect(services.beaconClient.calls).toEqual([]);
});

test('a reached milestone does not reschedule the unchanged check-ins', async () => {
  const { pushGateway, actions } = await startSync(context =>
    context.actions.updateReminderSettings({ areMilestonesEnabled: false }),
  );

  await jest.advanceTimersByTimeAsync(21 * MS_PER_MINUTE);
  await actions.reconcileRecords();
  await waitForSync();

  expect(pushGateway.listCalls('schedule')).toHaveLength(1);
});

test('a time zone change reschedules at local time', async () => {
  const { pushGateway, services } = await startSync();

  setTimeZone('America/Los_Angeles');
  services.appState.setState('active');
  await waitForSync();

  expect(findFirstCheckIn(pushGateway).at).toBe(Date.parse('2027-01-09T09:00-08:00'));
});

test('a null profile cancels everything', async () => {
  const { pushGateway, actions } = await startSync();

  await actions.deleteAllData();
  await waitForSync();

  expect(pushGateway.listScheduledNotifications()).toEqual([]);
});

test('a failed load leaves the pending notifications untouched', async () => {
  const { pushGateway } = await startSync(({ store }) =>
    store.setState({ loadStatus: 'readFailed' }),
  );

  expect(pushGateway.listCalls('schedule')).toEqual([]);
});

test('a failed schedule is retried until it succeeds', async () => {
  const { pushGateway } = await startSync(context => context.pushGateway.failCalls(['schedule']));
  await jest.advanceTimersByTimeAsync(MS_PER_SECOND);

  pushGateway.clearFailures();
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(findFirstCheckIn(pushGateway)).toBeDefined();
});

test('a successful retry clears hasSchedulingFailed', async () => {
  const { pushGateway, store } = await startSync(context =>
    context.pushGateway.failCalls(['schedule']),
  );
  await jest.advanceTimersByTimeAsync(MS_PER_SECOND);

  pushGateway.clearFailures();
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(store.getState().hasSchedulingFailed).toBe(false);
});

test('a failing schedule is not retried in a loop', async () => {
  const { pushGateway } = await startSync(context => context.pushGateway.failCalls(['schedule']));

  await jest.advanceTimersByTimeAsync(50 * MS_PER_SECOND);

  expect(pushGateway.listCalls('schedule')).toHaveLength(2);
});
