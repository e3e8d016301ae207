import { screen } from '@testing-library/react-native';

import { completeOnboarding } from '../flows/completeOnboarding';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

describe('a pouch user who tapers from 10 over 20 days with a step every 2 days', () => {
  async function completeTaperOnboarding() {
    const app = await renderApp();
    await completeOnboarding({
      nicotineType: 'pouch',
      amount: '10',
      method: 'taper',
      taperEndDate: '2027-01-28',
      stepDays: 2,
    });
    return app;
  }

  test('starts on Day −20', async () => {
    await completeTaperOnboarding();

    expect(screen.getByRole('heading', { name: 'Day −20' })).toBeOnTheScreen();
  });

  test('has a limit of 10 today', async () => {
    await completeTaperOnboarding();

    expect(screen.getByLabelText('Pouches today: not logged, limit 10')).toBeOnTheScreen();
  });

  test('sees a chart that reaches 0 on the end date', async () => {
    await completeTaperOnboarding();

    await pressButton(/^Your taper/);

    expect(
      screen.getByRole('img', {
        name: 'Chart of the daily limit, from 10 pouches on Jan 8 to 0 pouches on Jan 28.',
      }),
    ).toBeOnTheScreen();
  });

  test('keeps the schedule after a restart', async () => {
    const app = await completeTaperOnboarding();

    await app.restartApp();

    expect(screen.getByText('Down to 9 pouches in 2 days')).toBeOnTheScreen();
  });
});
