import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../src/shared/utils/calendar';
import { renderAppOnDay } from '../support/renderApp';
import { pickDate, pressButton, pressRadio, pressTab } from '../support/userActions';

/** Logs a slip now, or at the current time of day on `date`, and returns to the Home tab. */
async function logSlip(date) {
  await pressTab('Log');
  await pressButton('Log a slip');
  if (date !== undefined) {
    await pressRadio('Other');
    await pickDate('Date', date);
  }
  await pressButton('Save slip');
  await pressButton('Continue without changes');
  await pressTab('Bridge');
}

/** Returns the scene's text equivalent, which states the level of each base module. */
function getBaseLabel() {
  return screen.getByRole('img', { name: /level \d/ }).props['aria-label'];
}

describe('a first slip on Day 10', () => {
  test('keeps days off at 10', async () => {
    await renderAppOnDay(10.4);

    await logSlip();

    expect(screen.getByRole('heading', { name: 'Day 10' })).toBeOnTheScreen();
  });

  test('resets the streak to 0', async () => {
    await renderAppOnDay(10.4);

    await logSlip();

    expect(screen.getByText('10 clean days · 0-day streak')).toBeOnTheScreen();
  });

  test('subtracts one clean day once its day is complete', async () => {
    const app = await renderAppOnDay(10.4);
    await logSlip();

    await app.restartApp(1.6 * MS_PER_DAY);

    expect(screen.getByText('11 clean days · 1-day streak')).toBeOnTheScreen();
  });

  test('restarts the streak at its own time when backdated', async () => {
    await renderAppOnDay(10.4);

    await logSlip('2027-01-05');

    expect(screen.getByText('9 clean days · 3-day streak')).toBeOnTheScreen();
  });

  test('lowers no base module level, even when backdated', async () => {
    await renderAppOnDay(10.4);
    const initialBaseLabel = getBaseLabel();

    await logSlip('2027-01-05');

    expect(getBaseLabel()).toBe(initialBaseLabel);
  });

  test.each([
    { timing: 'logged now', date: undefined },
    { timing: 'backdated', date: '2027-01-05' },
  ])('keeps the level unlocked on Day 10 on the Base page when $timing', async ({ date }) => {
    await renderAppOnDay(10.4);

    await logSlip(date);
    await pressButton('Base');

    expect(screen.getByRole('button', { name: 'Neural Deck, level 2 of 5' })).toBeOnTheScreen();
  });

  test('no longer affects the streak after it is deleted', async () => {
    await renderAppOnDay(10.4);
    await logSlip();

    await pressTab('Log');
    await pressButton(/^Slip, /);
    await pressButton('Delete slip');
    await pressTab('Bridge');

    expect(screen.getByText('10 clean days · 10-day streak')).toBeOnTheScreen();
  });
});
