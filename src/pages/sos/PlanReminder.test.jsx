import { screen } from '@testing-library/react-native';

import { buildIfThenPlan, buildInsightRecords } from '../../../test/factories/insights';
import { startSosMission } from '../../../test/flows/sosActions';
import { renderApp, SMALL_WINDOW } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const ACTION_START_MS = 105_000;
const PLANS = [
  buildIfThenPlan({ triggerId: 'driving', action: 'Start a playlist' }),
  buildIfThenPlan({ triggerId: 'anxiety', action: 'Count to ten' }),
  buildIfThenPlan({ triggerId: 'stress', action: 'Stretch' }),
];

async function openSosMission(title, window) {
  const app = await renderApp({ records: buildInsightRecords({ ifThenPlans: PLANS }), window });
  await startSosMission(title);
  return app;
}

test('shows the newest plan for a trigger of the protocol', async () => {
  await openSosMission('Stress spike');

  expect(screen.getByText('Stretch')).toBeOnTheScreen();
});

test('shows the next matching plan on a press', async () => {
  await openSosMission('Stress spike');

  await pressButton(/^If I feel stressed/);

  expect(screen.getByText('Count to ten')).toBeOnTheScreen();
});

test('shows the remaining plan after the visible one is deleted', async () => {
  const app = await openSosMission('Stress spike');
  await pressButton(/1 of 2/);
  await app.openLink('landfall://plans');

  await pressButton(/count to ten/i);
  await pressButton('Delete plan');
  await pressButton('Back');

  expect(screen.getByText('Stretch')).toBeOnTheScreen();
});

test('shows no plan during a protocol for other triggers', async () => {
  await openSosMission('Buy-urge');

  expect(screen.queryByText(/^If I feel/)).not.toBeOnTheScreen();
});

test('shows a plan for a trigger of an earlier nicotine type', async () => {
  const ifThenPlans = [buildIfThenPlan({ triggerId: 'brain-fog', action: 'Open a window' })];
  await renderApp({ records: buildInsightRecords({ ifThenPlans }) });

  await startSosMission('Buy-urge');

  expect(screen.getByText('Open a window')).toBeOnTheScreen();
});

test('shows no plan beside the instruction to pull over', async () => {
  await openSosMission('On the road');

  expect(screen.queryByText('Start a playlist')).not.toBeOnTheScreen();
});

describe('in a short viewport', () => {
  test('omits the plan from the breathing step', async () => {
    await openSosMission('Stress spike', SMALL_WINDOW);

    expect(screen.queryByText('Stretch')).not.toBeOnTheScreen();
  });

  test('shows the plan in the action step', async () => {
    const app = await openSosMission('Stress spike', SMALL_WINDOW);

    await app.suspendApp(ACTION_START_MS);

    expect(screen.getByText('Stretch')).toBeOnTheScreen();
  });
});
