import { screen } from '@testing-library/react-native';

import { openSetupStep } from '../../../test/flows/completeOnboarding';
import { getHomeTab } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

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

async function openScheduleStep(configureGateway) {
  const app = await renderApp();
  configureGateway(app.services.pushGateway);
  await openSetupStep('schedule');
  return app;
}

test('confirms a granted request', async () => {
  await openScheduleStep(gateway => gateway.setPermissionStatus('undetermined'));

  await pressButton('Turn on notifications');

  expect(screen.getByText('Notifications are on')).toBeVisible();
});

test('shows a permission that is already granted', async () => {
  await openScheduleStep(gateway => gateway.setPermissionStatus('granted'));

  expect(screen.getByText('Notifications are on')).toBeVisible();
});

test('offers the request when the initial status is "denied", as on Android', async () => {
  await openScheduleStep(gateway => gateway.setPermissionStatus('denied'));

  expect(screen.getByRole('button', { name: 'Turn on notifications' })).toBeVisible();
});

describe.each(UNSUCCESSFUL_REQUESTS)('a $outcome request', ({ configureGateway, expectedText }) => {
  test('is explained', async () => {
    await openScheduleStep(configureGateway);

    await pressButton('Turn on notifications');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('does not block setup', async () => {
    await openScheduleStep(configureGateway);
    await pressButton('Turn on notifications');

    await pressButton('Finish setup');

    expect(getHomeTab()).toBeSelected();
  });
});
