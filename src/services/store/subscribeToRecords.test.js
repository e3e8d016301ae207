import { buildProfile } from '../../../test/factories/profiles';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { createTestServices, createTestStore } from '../../../test/support/createTestStore';
import { waitForSync } from '../../../test/support/timers';
import { MS_PER_HOUR } from '../../shared/utils/calendar';
import { createAppStore } from './createAppStore';
import { subscribeToRecords } from './subscribeToRecords';

const selectValues = state => ({ reasons: state.records.profile?.reasons });

/** Subscribes to the reasons at 15:00 and clears the first call of `onChange`. */
async function subscribeToReasons() {
  const { store, services, actions } = await createTestStore({
    records: { profile: buildProfile() },
  });
  const onChange = jest.fn();
  const unsubscribe = subscribeToRecords({ store, services, selectValues, onChange });
  await waitForSync();
  onChange.mockClear();
  return { actions, appState: services.appState, onChange, unsubscribe };
}

test('makes no call before hydration', async () => {
  const services = await createTestServices();
  const onChange = jest.fn();

  subscribeToRecords({ store: createAppStore(services), services, selectValues, onChange });
  await waitForSync();

  expect(onChange).not.toHaveBeenCalled();
});

test('makes no call after a failed load', async () => {
  const storage = createFakeStorage({ initialValues: { profile: '{' } });
  const { store, services } = await createTestStore({ storage });
  const onChange = jest.fn();

  subscribeToRecords({ store, services, selectValues, onChange });
  await waitForSync();

  expect(onChange).not.toHaveBeenCalled();
});

test('combines rapid changes into one call with the last values', async () => {
  const { actions, onChange } = await subscribeToReasons();

  await actions.addReason('Sleep');
  await actions.replaceReason('Sleep', 'Money');
  await waitForSync();

  expect(onChange.mock.calls).toEqual([[{ reasons: ['Money'] }, expect.any(Number)]]);
});

test('reports a pending change at once when the app enters the background', async () => {
  const { actions, appState, onChange } = await subscribeToReasons();
  await actions.addReason('Sleep');

  appState.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('calls once as midnight passes', async () => {
  const { onChange } = await subscribeToReasons();

  await jest.advanceTimersByTimeAsync(10 * MS_PER_HOUR);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('calls on return to the foreground in another time zone', async () => {
  const { appState, onChange } = await subscribeToReasons();
  appState.setState('background');
  await waitForSync();

  setTimeZone('America/Los_Angeles');
  appState.setState('active');
  await waitForSync();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('does not call while the previous call is pending', async () => {
  const { actions, onChange } = await subscribeToReasons();
  onChange.mockReturnValueOnce(new Promise(() => {}));
  await actions.addReason('Sleep');
  await waitForSync();

  await actions.replaceReason('Sleep', 'Money');
  await waitForSync();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('drops a pending change on unsubscribe', async () => {
  const { actions, onChange, unsubscribe } = await subscribeToReasons();
  await actions.addReason('Sleep');

  unsubscribe();
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(onChange).not.toHaveBeenCalled();
});
