import { screen } from '@testing-library/react-native';

import { openReminders, renderAppWithReminders } from '../../../test/flows/openReminders';
import { getHomeTab, queryButton } from '../../../test/support/queries';
import { advanceTimers } from '../../../test/support/timers';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/utils/calendar';

const queryBanner = () => queryButton(/^3:05 pm reminder: /);
const waitForReminderTime = () => advanceTimers(5 * MS_PER_MINUTE);

async function renderAppWithDueReminder(options) {
  const app = await renderAppWithReminders({ permissionStatus: 'denied', ...options });
  await app.restartApp(MS_PER_HOUR);
  return app;
}

test('is absent before the reminder time', async () => {
  await renderAppWithReminders({ permissionStatus: 'denied' });

  expect(queryBanner()).not.toBeOnTheScreen();
});

test('appears at the reminder time after the permission is revoked', async () => {
  const app = await renderAppWithReminders();
  await app.changePermission('denied');

  await waitForReminderTime();

  expect(queryBanner()).toBeOnTheScreen();
});

test('appears at the next launch after the reminder time', async () => {
  await renderAppWithDueReminder();

  expect(queryBanner()).toBeOnTheScreen();
});

test('appears when scheduling fails', async () => {
  const { pushGateway } = await renderAppWithReminders();
  pushGateway.failCalls(['schedule']);

  await waitForReminderTime();

  expect(queryBanner()).toBeOnTheScreen();
});

test.each(['granted', 'undetermined'])(
  'is absent while the permission is %s',
  async permissionStatus => {
    await renderAppWithReminders({ permissionStatus });

    await waitForReminderTime();

    expect(queryBanner()).not.toBeOnTheScreen();
  },
);

test('appears with an undetermined permission once the user has changed the times', async () => {
  const app = await openReminders({ permissionStatus: 'undetermined', times: ['09:00', '15:05'] });
  await pressButton('Delete 9:00 am');

  await app.restartApp(MS_PER_HOUR);

  expect(queryBanner()).toBeOnTheScreen();
});

test('stays dismissed after a restart', async () => {
  const app = await renderAppWithDueReminder();
  await pressButton('Dismiss reminder');

  await app.restartApp();

  expect(queryBanner()).not.toBeOnTheScreen();
});

test('returns for the next reminder', async () => {
  const app = await renderAppWithDueReminder();
  await pressButton('Dismiss reminder');

  await app.suspendApp(MS_PER_DAY);

  expect(queryBanner()).toBeOnTheScreen();
});

test('is not mounted during SOS', async () => {
  const app = await renderAppWithReminders({ permissionStatus: 'denied' });
  await pressButton(/^SOS/);

  await app.suspendApp(5 * MS_PER_MINUTE);

  expect(
    screen.queryByLabelText('Dismiss reminder', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('is absent while the badge banner is shown', async () => {
  await renderAppWithDueReminder({ hasUnseenBadges: true });

  expect(queryBanner()).not.toBeOnTheScreen();
});

test('appears once the badge banner is hidden', async () => {
  await renderAppWithDueReminder({ hasUnseenBadges: true });

  await pressButton('Hide badge banner');

  expect(queryBanner()).toBeOnTheScreen();
});

test('opens the home page', async () => {
  await renderAppWithDueReminder();
  await pressButton('Log');

  await pressButton(/^3:05 pm reminder: /);

  expect(getHomeTab()).toBeSelected();
});

test('links to the notification settings', async () => {
  await renderAppWithDueReminder();

  await pressButton('Notification settings');

  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});
