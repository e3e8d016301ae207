import { screen } from '@testing-library/react-native';

import { advanceToSetupStep } from '../../../test/flows/completeOnboarding';
import { getHomeTab } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const queryNote = () => screen.queryByText('Next: optional notifications');

async function openStepWithPermission(stepName, permissionStatus) {
  const app = await renderApp();
  app.services.pushGateway.setPermissionStatus(permissionStatus);
  await advanceToSetupStep(stepName);
  return app;
}

test('explains the permission request on the last step', async () => {
  await openStepWithPermission('schedule', 'undetermined');

  expect(queryNote()).toBeOnTheScreen();
});

test('is absent from an earlier step', async () => {
  await openStepWithPermission('method', 'undetermined');

  expect(queryNote()).not.toBeOnTheScreen();
});

test.each(['granted', 'denied'])('is absent when the permission is already %s', async status => {
  await openStepWithPermission('schedule', status);

  expect(queryNote()).not.toBeOnTheScreen();
});

test.each([
  { status: 'undetermined', expectedCount: 1 },
  { status: 'denied', expectedCount: 0 },
])(
  'finishing setup makes $expectedCount requests when the permission is $status',
  async ({ status, expectedCount }) => {
    const app = await openStepWithPermission('schedule', status);

    await pressButton('Finish setup');

    expect(app.services.pushGateway.listCalls('requestPermission')).toHaveLength(expectedCount);
  },
);

test.each([
  { outcome: 'denied', configureGateway: gateway => gateway.setPermissionStatus('denied') },
  { outcome: 'failed', configureGateway: gateway => gateway.failCalls() },
])('a $outcome request does not block setup', async ({ configureGateway }) => {
  const { services } = await openStepWithPermission('schedule', 'undetermined');
  configureGateway(services.pushGateway);

  await pressButton('Finish setup');

  expect(getHomeTab()).toBeSelected();
});
