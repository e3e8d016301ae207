import { screen } from '@testing-library/react-native';

import { buildPastCraving } from '../factories/insights';
import { openInsights } from '../flows/openInsights';
import { completeSosSteps, startSosMission } from '../flows/sosActions';
import { pressButton, pressRadio, pressTab } from '../support/userActions';

async function rateSosMission(app, { title, before, after }) {
  await startSosMission(title);
  await completeSosSteps(app);
  await pressRadio(`Craving before: ${before}`);
  await pressRadio(`Craving now: ${after}`);
}

async function passSosMission(app, mission) {
  await rateSosMission(app, mission);
  await pressButton('It passed');
  await pressButton('Done');
}

test('a free user sees the success rate of each protocol after three SOS sessions', async () => {
  const app = await openInsights();

  await passSosMission(app, { title: 'Stress spike', before: 6, after: 2 });
  await passSosMission(app, { title: 'Buy-urge', before: 8, after: 3 });
  await rateSosMission(app, { title: 'Buy-urge', before: 7, after: 8 });
  await pressButton('I slipped');
  await pressButton('Continue without changes');

  expect(
    screen.getByLabelText('Stress spike, 100%, 1 of 1 passed, average drop 4'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Buy-urge, 50%, 1 of 2 passed, average drop 2')).toBeOnTheScreen();
});

describe('with a mild and a strong craving', () => {
  async function openStrongCraving() {
    await openInsights({
      records: {
        logEntries: [
          buildPastCraving(1, '09:00', { intensity: 2 }),
          buildPastCraving(0, '09:00', { intensity: 8 }),
        ],
      },
    });
    await pressTab('Log');
    await pressButton(/^Strong craving, /);
  }

  async function saveIntensity(intensity) {
    await pressRadio(`Intensity: ${intensity}`);
    await pressButton('Save changes');
  }

  test('editing an intensity updates the mean in Insights', async () => {
    await openStrongCraving();

    await saveIntensity(4);
    await pressTab('Insights');

    expect(
      screen.getByRole('heading', { name: 'Intensity averaged 3 out of 10' }),
    ).toBeOnTheScreen();
  });

  test('editing an intensity keeps the count in Insights', async () => {
    await openStrongCraving();

    await saveIntensity(4);
    await pressTab('Insights');

    expect(screen.getByRole('heading', { name: '2 cravings in 7 days' })).toBeOnTheScreen();
  });

  test('deleting the edited entry updates the mean in Insights', async () => {
    await openStrongCraving();
    await saveIntensity(4);

    await pressButton(/^Moderate craving, /);
    await pressButton('Delete craving');
    await pressTab('Insights');

    expect(
      screen.getByRole('heading', { name: 'Intensity averaged 2 out of 10' }),
    ).toBeOnTheScreen();
  });

  test('deleting the edited entry updates the count in Insights', async () => {
    await openStrongCraving();
    await saveIntensity(4);

    await pressButton(/^Moderate craving, /);
    await pressButton('Delete craving');
    await pressTab('Insights');

    expect(screen.getByRole('heading', { name: '1 craving in 7 days' })).toBeOnTheScreen();
  });
});
