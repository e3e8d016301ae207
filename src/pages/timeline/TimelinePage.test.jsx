import { screen } from '@testing-library/react-native';

import { buildMissionCompletion } from '../../../test/factories/missions';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { pressButton, pressRadio, pressTab } from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../shared/utils/calendar';

async function openTimeline({ daysOff = 12, ...records } = {}) {
  const app = await renderAppOnDay(daysOff, { records });
  await pressTab('Journey');
  return app;
}

describe('missions', () => {
  test('opens the chapter of today’s mission', async () => {
    await openTimeline();

    expect(screen.getByRole('button', { name: /^Today’s mission/ })).toHaveTextContent(/Day 12 /);
  });

  test('opens an earlier mission', async () => {
    await openTimeline();

    await pressButton(/Day 3 ·/);

    expect(screen.getByRole('button', { name: 'Complete mission' })).toBeOnTheScreen();
  });

  test('locks tomorrow’s mission', async () => {
    await openTimeline();

    expect(screen.getByLabelText(/Day 13, locked$/)).toBeOnTheScreen();
  });

  test('keeps a completion that is ahead of a corrected quit date', async () => {
    await openTimeline({ missionCompletions: [buildMissionCompletion({ day: 20 })] });

    expect(screen.getByRole('button', { name: /Day 20 · Done/ })).toBeOnTheScreen();
  });

  test('advances to the next chapter with the clock', async () => {
    const app = await openTimeline({ daysOff: 30 });

    await app.suspendApp(MS_PER_DAY);

    expect(screen.getByText('Chapter 2')).toBeOnTheScreen();
  });

  test('stays in the first chapter while an extra mission is offered', async () => {
    const completion = buildMissionCompletion({ day: 1, completedAt: getTimestampDaysAgo(0.75) });

    await openTimeline({ daysOff: 1.8, missionCompletions: [completion] });

    expect(screen.getByText('Chapter 1')).toBeOnTheScreen();
  });

  test('selects a chapter from the list', async () => {
    await openTimeline();

    await pressButton(/^All chapters/);
    await pressRadio(/^Chapter 7/);

    expect(screen.getByRole('button', { name: /Showing Chapter 7/ })).toBeOnTheScreen();
  });

  test('returns to today from another chapter', async () => {
    await openTimeline();
    await pressButton('Previous chapter');

    await pressButton('Back to today');

    expect(screen.getByText('Chapter 1')).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  test.each([
    ['reached', /^1 week, .*Reached Jan 3$/],
    ['expected', /^2 weeks, .*Expected Jan 10$/],
  ])('shows the date on which a milestone is %s', async (status, name) => {
    await openTimeline();

    await pressRadio('Milestones');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the time of a milestone that is shorter than a day', async () => {
    await openTimeline({ daysOff: 0 });

    await pressRadio('Milestones');

    expect(screen.getByText('Expected today, 5:00 pm')).toBeOnTheScreen();
  });

  test('marks a milestone as reached when its time passes', async () => {
    const app = await openTimeline();
    await pressRadio('Milestones');

    await app.suspendApp(2 * MS_PER_DAY);

    expect(screen.getByText('Reached today')).toBeOnTheScreen();
  });

  test('opens the details of a milestone', async () => {
    await openTimeline();
    await pressRadio('Milestones');

    await pressButton(/^1 week, /);

    expect(screen.getByRole('heading', { name: '1 week' })).toBeOnTheScreen();
  });
});
