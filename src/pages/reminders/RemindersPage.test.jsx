import { screen } from '@testing-library/react-native';

import { openReminders } from '../../../test/flows/openReminders';
import { queryButton } from '../../../test/support/queries';
import { waitForSync } from '../../../test/support/timers';
import { enterText, pressButton, setSwitch } from '../../../test/support/userActions';

async function setTime(buttonName, time) {
  await pressButton(buttonName);
  await enterText('HH:mm', time);
  await pressButton('Set time');
}

async function readTimes(app) {
  return (await app.readRecords()).reminderSettings.times;
}

describe('times', () => {
  test('an added time is scheduled', async () => {
    const { pushGateway } = await openReminders({ times: [] });

    await setTime('Add a time', '18:30');
    await waitForSync();

    expect(pushGateway.listScheduledNotifications()[0].at).toBe(
      Date.parse('2027-01-08T18:30-05:00'),
    );
  });

  test('an edited time is stored in ascending order', async () => {
    const app = await openReminders({ times: ['09:00', '12:00'] });

    await setTime('9:00 am', '21:00');

    expect(await readTimes(app)).toEqual(['12:00', '21:00']);
  });

  test('a duplicate time is refused with a message', async () => {
    await openReminders({ times: ['09:00', '12:00'] });

    await setTime('9:00 am', '12:00');

    expect(screen.getByText('You already have a check-in at 12:00 pm.')).toBeOnTheScreen();
  });

  test('a duplicate time is not stored', async () => {
    const app = await openReminders({ times: ['09:00', '12:00'] });

    await setTime('9:00 am', '12:00');

    expect(await readTimes(app)).toEqual(['09:00', '12:00']);
  });

  test('a time can be removed', async () => {
    const app = await openReminders();

    await pressButton('Delete 3:05 pm');

    expect(await readTimes(app)).toEqual([]);
  });

  test('a removal can be undone', async () => {
    const app = await openReminders();
    await pressButton('Delete 3:05 pm');

    await pressButton('Undo');

    expect(await readTimes(app)).toEqual(['15:05']);
  });

  test('a fifth time cannot be added', async () => {
    await openReminders({ times: ['08:00', '12:00', '16:00', '20:00'] });

    expect(queryButton('Add a time')).not.toBeOnTheScreen();
  });
});

test.each([
  ['Milestones', 'areMilestonesEnabled', false],
  ['Forecast warnings', 'areForecastWarningsEnabled', true],
])('the %s switch sets %s to %p', async (name, key, value) => {
  const app = await openReminders();

  await setSwitch(name, value);

  expect((await app.readRecords()).reminderSettings[key]).toBe(value);
});

test('the preview shows the next notification', async () => {
  await openReminders({ times: ['09:00'] });

  expect(screen.getByRole('img', { name: /^Next · Tomorrow, 9:00 am: / })).toBeOnTheScreen();
});

describe('permission', () => {
  test('a granted request schedules the reminders', async () => {
    const { pushGateway } = await openReminders({ permissionStatus: 'undetermined' });

    await pressButton('Turn on notifications');
    await waitForSync();

    expect(pushGateway.listScheduledNotifications()[0].id).toBe('check-in-2027-01-08-15:05');
  });

  test('a failed request offers another attempt', async () => {
    const { pushGateway } = await openReminders({ permissionStatus: 'undetermined' });
    pushGateway.failCalls(['requestPermission']);

    await pressButton('Turn on notifications');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('a denial leads to the system settings', async () => {
    const { pushGateway } = await openReminders({ permissionStatus: 'denied' });

    await pressButton('Open phone settings');

    expect(pushGateway.listCalls('openSettings')).toHaveLength(1);
  });

  test('a grant in the system settings removes the warning', async () => {
    const app = await openReminders({ permissionStatus: 'denied' });

    await app.changePermission('granted');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});
