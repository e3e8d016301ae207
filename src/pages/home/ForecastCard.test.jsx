import { screen } from '@testing-library/react-native';

import {
  buildDailyCravings,
  buildIfThenPlan,
  buildInsightRecords,
  buildPastCraving,
} from '../../../test/factories/insights';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_HOUR } from '../../shared/utils/calendar';

function renderAppWithStressCravings(dayCount, records) {
  const logEntries = buildDailyCravings(dayCount, '16:00', { triggerIds: ['stress'] });
  return renderApp({ records: buildInsightRecords({ logEntries, ...records }) });
}

describe('before the backtest supports a forecast', () => {
  test('a dominant trigger is stated instead', async () => {
    await renderAppWithStressCravings(5);

    expect(screen.getByText('“Stress” keeps coming up')).toBeOnTheScreen();
    expect(screen.queryByText(/^Cravings likely/)).not.toBeOnTheScreen();
  });

  test('a rise in strong cravings is stated with its first weekday', async () => {
    const logEntries = [2, 1, 0].map(daysAgo =>
      buildPastCraving(daysAgo, '11:00', { intensity: 8 }),
    );

    await renderApp({ records: buildInsightRecords({ logEntries }) });

    expect(
      screen.getByText('You’ve had 3 since Wednesday, each rated 7 or higher.'),
    ).toBeOnTheScreen();
  });

  test('the card starts the protocol for the dominant trigger', async () => {
    await renderAppWithStressCravings(5);

    await pressButton('Start “Stress spike”');

    expect(screen.getByRole('heading', { name: 'Stress spike' })).toBeOnTheScreen();
  });
});

describe('a supported forecast', () => {
  test('states the next hours and their usual trigger', async () => {
    await renderAppWithStressCravings(14);

    expect(screen.getByText('Cravings likely 3–\u20606 pm')).toBeOnTheScreen();
    expect(screen.getByText('Usual trigger: Stress')).toBeOnTheScreen();
  });

  test('moves to tomorrow after the last period of today', async () => {
    const app = await renderAppWithStressCravings(14);

    await app.suspendApp(3 * MS_PER_HOUR);

    expect(screen.getByText('Cravings likely 3–\u20606 pm tomorrow')).toBeOnTheScreen();
  });

  test('shows the plan for its trigger', async () => {
    await renderAppWithStressCravings(14, {
      ifThenPlans: [buildIfThenPlan({ action: 'Stretch' })],
    });

    await pressButton(/^Cravings likely/);

    expect(screen.getByText('Your plan: Stretch')).toBeOnTheScreen();
  });

  test('starts a plan for its trigger', async () => {
    await renderAppWithStressCravings(14);

    await pressButton(/^Cravings likely/);
    await pressButton(/^3–\u20606 pm/);

    expect(screen.getByRole('radio', { name: 'Stress' })).toBeChecked();
  });

  test('is withdrawn when the routine changes', async () => {
    await renderAppWithStressCravings(14);

    await pressButton(/^Cravings likely/);
    await pressButton('My routine changed');

    expect(screen.queryByText(/^Cravings likely/)).not.toBeOnTheScreen();
  });

  test('returns when the routine change is undone', async () => {
    await renderAppWithStressCravings(14);
    await pressButton(/^Cravings likely/);
    await pressButton('My routine changed');

    await pressButton('Undo');

    expect(screen.getByText('Cravings likely 3–\u20606 pm')).toBeOnTheScreen();
  });
});
