import { screen } from '@testing-library/react-native';

import { advanceToSetupStep } from '../../../test/flows/completeOnboarding';
import { getHomeTab, queryButton } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const UNSUCCESSFUL_REQUESTS = [
  {
    outcome: 'denied',
    configureGateway: gateway => gateway.setPermissionStatus('denied'),
    expectedText: 'Notifications are off',
  },
  {
    outcome: 'failed',
    configureGateway: gateway => gateway.failCalls(),
    expectedText: 'Couldn’t turn on notifications',
  },
];

async function openScheduleStep(permissionStatus) {
  const app = await renderApp();
  app.services.pushGateway.setPermissionStatus(permissionStatus);
  await advanceToSetupStep('schedule');
  return app;
}

test('confirms a granted request', async () => {
  await openScheduleStep('undetermined');

  await pressButton('Turn on notifications');

  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
});

test('shows a permission that is already granted', async () => {
  await openScheduleStep('granted');

  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
});

test('offers no request when the permission is already denied', async () => {
  await openScheduleStep('denied');

  expect(queryButton('Turn on notifications')).not.toBeOnTheScreen();
});

describe.each(UNSUCCESSFUL_REQUESTS)('a $outcome request', ({ configureGateway, expectedText }) => {
  test('is explained', async () => {
    const { services } = await openScheduleStep('undetermined');
    configureGateway(services.pushGateway);

    await pressButton('Turn on notifications');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not block setup', async () => {
    const { services } = await openScheduleStep('undetermined');
    configureGateway(services.pushGateway);
    await pressButton('Turn on notifications');

    await pressButton('Finish setup');

    expect(getHomeTab()).toBeSelected();
  });
});

test.each([
  { status: 'undetermined', expectedCount: 1 },
  { status: 'denied', expectedCount: 0 },
])(
  'finishing setup makes $expectedCount requests when the permission is $status',
  async ({ status, expectedCount }) => {
    const app = await openScheduleStep(status);

    await pressButton('Finish setup');

    expect(app.services.pushGateway.listCalls('requestPermission')).toHaveLength(expectedCount);
  },
);
