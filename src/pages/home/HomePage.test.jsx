import { screen } from '@testing-library/react-native';

import { buildProfile, buildSlip } from '../../../test/factories/records';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { advanceTimers, renderApp } from '../../../test/renderApp';
import { pressButton, pressLink } from '../../../test/userActions';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/domain/calendar';

function renderHome({ day, logEntries = [], ...profileFields }) {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(day), ...profileFields });
  return renderApp({ records: { profile, logEntries } });
}

describe('day count', () => {
  test('shows clean days and the streak after a slip', async () => {
    await renderHome({ day: 12, logEntries: [buildSlip({ at: getTimestampDaysAgo(1.6) })] });

    expect(screen.getByText('11 clean days · 1-day streak')).toBeVisible();
  });

  test('advances the minutes on Day 0', async () => {
    await renderHome({ day: 0 });

    await advanceTimers(3 * MS_PER_MINUTE);

    expect(screen.getByText('+ 3 min')).toBeVisible();
  });

  test('is current on return from the background', async () => {
    const app = await renderHome({ day: 0.5 });

    await app.suspendApp(2 * MS_PER_DAY);

    expect(screen.getByRole('heading', { name: 'Day 2' })).toBeVisible();
  });
});

describe('scene', () => {
  test('raises a module level when a clean day completes', async () => {
    await renderHome({ day: 0.9999 });

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('img', { name: /Circulation Core level 1/ })).toBeVisible();
  });

  test('does not re-render on the minute timer', async () => {
    await renderHome({ day: 12.3 });
    const initialProps = screen.getByRole('img').props;

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('img').props).toBe(initialProps);
  });
});

describe('before quitAt', () => {
  test('shows the quit date', async () => {
    await renderHome({ day: -5 });

    expect(screen.getByText('Landfall on Wednesday, January 13')).toBeVisible();
  });

  test('counts down at local midnight', async () => {
    const app = await renderHome({ day: -5 });
    await app.suspendApp(9 * MS_PER_HOUR - MS_PER_MINUTE);

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByRole('heading', { name: 'Day −4' })).toBeVisible();
  });

  test('shows the quit time when it is later today', async () => {
    await renderHome({ day: -0.25 });

    expect(screen.getByText('Landfall at 9:00 pm')).toBeVisible();
  });

  test('switches to Day 0 at the quit time, after the landing page', async () => {
    await renderHome({ day: -0.0001 });

    await advanceTimers(MS_PER_MINUTE);
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Day 0' })).toBeVisible();
  });

  test('shows no amount avoided', async () => {
    await renderHome({ day: -5 });

    expect(screen.queryByText(/not smoked/)).not.toBeOnTheScreen();
  });
});

describe('savings', () => {
  test('refreshes each minute', async () => {
    await renderHome({ day: 0, baselineDaily: 30 });

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByText('$0.01')).toBeVisible();
  });

  test('uses the current price for the yearly figure', async () => {
    const prices = [
      { effectiveAt: 0, packagePrice: 10, packageSize: 20 },
      { effectiveAt: getTimestampDaysAgo(5), packagePrice: 12, packageSize: 20 },
    ];

    await renderHome({ day: 15, prices });

    expect(screen.getByText('$2,190 a year')).toBeVisible();
  });

  test.each([
    { nicotineType: 'cigarette', expected: '22 cigarettes not smoked' },
    { nicotineType: 'vape', expected: '0.6 devices not vaped' },
    { nicotineType: 'snus', expected: '27 portions not used' },
    { nicotineType: 'pouch', expected: '34 pouches not used' },
  ])('rounds the amount avoided down to "$expected"', async ({ nicotineType, expected }) => {
    await renderHome({ day: 2.29, nicotineType });

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('milestone', () => {
  test('shows the next milestone with the remaining time', async () => {
    await renderHome({ day: 11 });

    expect(
      screen.getByRole('button', { name: /Next milestone.*2 weeks.*in 3 days/ }),
    ).toBeVisible();
  });

  test('opens the source of a health claim', async () => {
    const app = await renderHome({ day: 11 });

    await pressButton(/Next milestone/);
    await pressLink('Source: NHS Better Health');

    expect(app.services.linking.openedUrls).toEqual(['https://quitnow.smokefree.nhs.uk/Home/']);
  });

  test('shows no source for a habit description', async () => {
    await renderHome({ day: 11, nicotineType: 'pouch' });

    await pressButton(/Next milestone/);

    expect(screen.getByText('Used to an empty lip')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  test('marks the open milestone as reached when its time arrives', async () => {
    await renderHome({ day: 13.9999 });
    await pressButton(/Next milestone/);

    await advanceTimers(MS_PER_MINUTE);

    expect(screen.getByText('Reached')).toBeOnTheScreen();
  });

  test('shows the last milestone when all are reached', async () => {
    await renderHome({ day: 4000 });

    expect(screen.getByRole('button', { name: /10 years.*All reached/ })).toBeVisible();
  });
});

test('shows three reasons and the count of the rest', async () => {
  await renderHome({ day: 1, reasons: ['Sleep', 'Money', 'Family', 'Running', 'Taste'] });

  expect(screen.getByRole('button', { name: /Sleep.*Money.*Family\s*and 2 more/ })).toBeVisible();
});
