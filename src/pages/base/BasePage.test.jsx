import { screen } from '@testing-library/react-native';

import { buildSlip } from '../../../test/factories/logEntries';
import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../shared/utils/calendar';

const BACKDATED_SLIP = {
  maxCleanDays: 10,
  logEntries: [buildSlip({ at: getTimestampDaysAgo(3) })],
};

async function openBase(daysOff, { nicotineType, maxCleanDays = 0, ...records } = {}) {
  const app = await renderAppOnDay(daysOff, { profile: { nicotineType, maxCleanDays }, records });
  await pressButton('Base');
  return app;
}

describe('the overview', () => {
  test('shows the share of all levels that is built', async () => {
    await openBase(11);

    expect(screen.getByText('37%')).toBeOnTheScreen();
  });

  test('raises a level when its day completes', async () => {
    const app = await openBase(2.5);

    await app.suspendApp(MS_PER_DAY);

    expect(screen.getByRole('button', { name: 'Lungs Bay, level 1 of 5' })).toBeOnTheScreen();
  });

  test('counts the next unlock from the clean days of the current attempt', async () => {
    await openBase(3, { quitAttempts: [buildQuitAttempt()] });

    expect(
      screen.getByRole('button', { name: 'Lungs Bay, level 3 of 5. 147 clean days to Level 4' }),
    ).toBeOnTheScreen();
  });

  test.each([
    { daysOff: -5, expected: 'Building starts on Day 0' },
    {
      daysOff: 3,
      options: { quitAttempts: [buildQuitAttempt()] },
      expected: 'Kept from an earlier attempt',
    },
    { daysOff: 10, options: BACKDATED_SLIP, expected: 'Every level is kept' },
    { daysOff: 365, expected: 'Your base is complete' },
  ])('shows the notice “$expected”', async ({ daysOff, options, expected }) => {
    await openBase(daysOff, options);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('a module’s detail', () => {
  test.each([
    { origin: 'scene', buttonName: 'Lungs Bay, level 2 of 5' },
    { origin: 'list', buttonName: 'Lungs Bay, level 2 of 5. 19 clean days to Level 3' },
  ])('opens from the $origin', async ({ buttonName }) => {
    await openBase(11);

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: 'Lungs Bay' })).toBeOnTheScreen();
  });

  test('names the source of a health claim', async () => {
    await openBase(3);

    await pressButton('Lungs Bay, level 1 of 5');

    expect(screen.getByRole('link', { name: 'Source: NHS Better Health' })).toBeOnTheScreen();
  });

  test('shows the caption of the user’s nicotine type', async () => {
    await openBase(3, { nicotineType: 'vape' });

    await pressButton('Lungs Bay, level 1 of 5');

    expect(screen.getByText(/^Three days with the vape down/)).toBeOnTheScreen();
  });

  test('captions a kept level by the current attempt', async () => {
    await openBase(3, { quitAttempts: [buildQuitAttempt()] });

    await pressButton('Lungs Bay, level 3 of 5');

    expect(screen.getByText(/^From about the third day without smoke/)).toBeOnTheScreen();
  });

  test('does not caption a kept module as unbuilt', async () => {
    await openBase(0, { quitAttempts: [buildQuitAttempt()] });

    await pressButton('Lungs Bay, level 3 of 5');

    expect(screen.getByText(/^Your base is still standing, and this level/)).toBeOnTheScreen();
  });

  test('dates each level that is reached', async () => {
    await openBase(11);

    await pressButton('Lungs Bay, level 2 of 5');

    expect(screen.getAllByText(/^Reached/).map(text => text.props.children)).toEqual([
      'Reached Dec\u00A031, 2026',
      'Reached Jan\u00A06',
    ]);
  });

  test('shows no future date for a level kept after a backdated slip', async () => {
    await openBase(10, BACKDATED_SLIP);

    await pressButton('Neural Deck, level 2 of 5');

    expect(screen.getByText('Reached and kept')).toBeOnTheScreen();
  });

  test('has no next unlock at level 5', async () => {
    await openBase(365);

    await pressButton('Lungs Bay, level 5 of 5');

    expect(screen.queryByText('Next unlock')).not.toBeOnTheScreen();
  });
});
