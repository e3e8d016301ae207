import { screen } from '@testing-library/react-native';

import { completeOnboarding, openSetupStep } from '../flows/completeOnboarding';
import { getHomeTab } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { pressTab } from '../support/userActions';

describe('a vape user who quits cold turkey on a fresh install', () => {
  async function completeVapeOnboarding() {
    const app = await renderApp();
    await completeOnboarding({ nicotineType: 'vape', method: 'cold' });
    return app;
  }

  test('starts on Day 0', async () => {
    await completeVapeOnboarding();

    expect(screen.getByRole('heading', { name: /Day 0$/ })).toBeOnTheScreen();
  });

  test('has saved nothing yet', async () => {
    await completeVapeOnboarding();

    expect(screen.getByText('$0.00')).toBeOnTheScreen();
  });

  test('has no log entries', async () => {
    await completeVapeOnboarding();

    await pressTab('Log');

    expect(screen.getByText('No entries yet — log your first craving or win.')).toBeOnTheScreen();
  });

  test('opens on the home page after a restart', async () => {
    const app = await completeVapeOnboarding();

    await app.restartApp();

    expect(getHomeTab()).toBeSelected();
  });
});

describe('method selection', () => {
  test.each(['cigarette', 'snus'])('offers only cold turkey to a %s user', async nicotineType => {
    await openSetupStep('method', { answers: { nicotineType } });

    expect(screen.getByText('Cold turkey')).toBeOnTheScreen();
    expect(screen.queryByText('Taper')).not.toBeOnTheScreen();
  });

  test.each(['vape', 'pouch'])('offers a taper to a %s user', async nicotineType => {
    await openSetupStep('method', { answers: { nicotineType } });

    expect(screen.getByRole('radio', { name: /^Taper/ })).toBeOnTheScreen();
  });
});
