import { screen } from '@testing-library/react-native';

import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { openTaperPage, renderAppWithTaper } from '../../../test/flows/openTaper';
import { queryHeading } from '../../../test/support/queries';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { pressButton, pressTab } from '../../../test/support/userActions';
import { MS_PER_DAY, MS_PER_HOUR } from '../../shared/utils/calendar';

const LAST_DAY = { elapsedDays: 19 };

async function reachEndDate() {
  const app = await renderAppWithTaper({ taper: LAST_DAY });
  await app.suspendApp(MS_PER_DAY);
  return app;
}

async function reachQuitDate(records) {
  const app = await renderAppOnDay(-1, { records });
  await app.suspendApp(MS_PER_DAY);
  return app;
}

test('opens on the end date', async () => {
  await reachEndDate();

  expect(screen.getByText(/^This is Day 0/)).toBeOnTheScreen();
});

test('opens over a tab other than Home', async () => {
  const app = await renderAppOnDay(-1);
  await pressTab('Journey');

  await app.suspendApp(MS_PER_DAY);

  expect(screen.getByText(/^This is Day 0/)).toBeOnTheScreen();
});

test('names the past date when the app was closed for a week', async () => {
  const app = await renderAppWithTaper({ taper: LAST_DAY });

  await app.restartApp(8 * MS_PER_DAY);

  expect(screen.getByText(/^Day 0 was Saturday, January 9/)).toBeOnTheScreen();
});

test('replaces an open Taper page', async () => {
  const app = await openTaperPage({ taper: LAST_DAY });

  await app.suspendApp(MS_PER_DAY);

  expect(queryHeading('Landfall')).toBeOnTheScreen();
});

test('does not open again after it is dismissed', async () => {
  const app = await reachEndDate();
  await pressButton('Continue');

  await app.restartApp();

  expect(queryHeading('Landfall')).not.toBeOnTheScreen();
});

test('continues to the home page even if the dismissal cannot be saved', async () => {
  const app = await reachEndDate();
  app.services.storage.failCalls(['setMany']);

  await pressButton('Continue');

  expect(queryHeading('Landfall')).not.toBeOnTheScreen();
});

describe('when the end date arrives during SOS', () => {
  async function reachEndDateInSos() {
    const app = await renderAppWithTaper({ taper: LAST_DAY });
    await pressButton('SOS');
    await app.suspendApp(MS_PER_DAY);
  }

  test('leaves SOS on top', async () => {
    await reachEndDateInSos();

    expect(screen.getByRole('heading', { name: 'What’s pulling at you?' })).toBeOnTheScreen();
  });

  test('opens after SOS is closed', async () => {
    await reachEndDateInSos();

    await pressButton('Close');

    expect(queryHeading('Landfall')).toBeOnTheScreen();
  });
});

describe('"I need more time"', () => {
  async function startSecondPlan() {
    const app = await reachEndDate();
    await pressButton('I need more time');
    await pressButton('Start new plan');
    return app;
  }

  test('returns to the home page with the last limit', async () => {
    await startSecondPlan();

    expect(screen.getByLabelText('Pouches today: not logged, limit 1')).toBeOnTheScreen();
  });

  test('opens the page again at the end of the new plan', async () => {
    const app = await startSecondPlan();

    await app.suspendApp(7 * MS_PER_DAY);

    expect(queryHeading('Landfall')).toBeOnTheScreen();
  });
});

describe('cold turkey', () => {
  test('opens when a future quit date arrives', async () => {
    await reachQuitDate();

    expect(queryHeading('Landfall')).toBeOnTheScreen();
  });

  test('says that the base of an earlier attempt is retained', async () => {
    await reachQuitDate({ quitAttempts: [buildQuitAttempt()] });

    expect(screen.getByText('Your base is still standing')).toBeOnTheScreen();
  });

  test('is still Day 0 after midnight within 24 hours of quitAt', async () => {
    const app = await reachQuitDate();

    await app.suspendApp(12 * MS_PER_HOUR);

    expect(screen.getByText('This is Day 0.')).toBeOnTheScreen();
  });

  test('"I need more time" moves Day 0 to tomorrow by default', async () => {
    await reachQuitDate();

    await pressButton('I need more time');
    await pressButton('Set new quit date');

    expect(queryHeading('Day −1')).toBeOnTheScreen();
  });

  test('does not open for a user who quit during setup', async () => {
    await renderAppOnDay(0);

    expect(queryHeading('Landfall')).not.toBeOnTheScreen();
  });
});

describe.each([
  ['a taper', reachEndDate],
  ['a countdown', reachQuitDate],
])('when the clock is set back to before the end of %s', (_, reachDayZero) => {
  test('returns to the home page', async () => {
    const app = await reachDayZero();

    await app.suspendApp(-MS_PER_DAY);

    expect(queryHeading('Day −1')).toBeOnTheScreen();
  });

  test('opens again at quitAt', async () => {
    const app = await reachDayZero();
    await app.suspendApp(-MS_PER_DAY);

    await app.suspendApp(MS_PER_DAY);

    expect(queryHeading('Landfall')).toBeOnTheScreen();
  });

  test('opens again at quitAt even if it was dismissed', async () => {
    const app = await reachDayZero();
    await pressButton('Continue');
    await app.suspendApp(-MS_PER_DAY);

    await app.suspendApp(MS_PER_DAY);

    expect(queryHeading('Landfall')).toBeOnTheScreen();
  });
});
