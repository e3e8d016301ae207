import { screen } from '@testing-library/react-native';

import { openUsedResultOverForm, renderAppWithTaper } from '../../../test/flows/openTaper';
import { queryHeading } from '../../../test/support/queries';
import { pickDate, pressButton, pressRadio } from '../../../test/support/userActions';

const OVER_LIMIT_TAPER = { elapsedDays: 2, doses: [12, 12, 11] };

describe('after a plan whose last limit was 3', () => {
  async function openExtensionPage(doses = [9, 9, 9, 9, 9, 9, 9]) {
    await renderAppWithTaper({ taper: { elapsedDays: 7, durationDays: 7, doses } });
    await pressButton('I need more time');
  }

  test('starts from that limit by default', async () => {
    await openExtensionPage();

    expect(screen.getByText('3 pouches a day to 0 in 7 days')).toBeOnTheScreen();
  });

  test('does not offer a recent dose that is not higher', async () => {
    await openExtensionPage([9, 9, 6, 6, 3, 3, 2]);

    expect(screen.queryByText('Start from')).not.toBeOnTheScreen();
  });

  test('proposes a longer plan for the recent dose', async () => {
    await openExtensionPage();

    await pressRadio('Recent use: 9');

    expect(screen.getByText('9 pouches a day to 0 in 28 days')).toBeOnTheScreen();
  });

  test('keeps a chosen end date when the start dose changes', async () => {
    await openExtensionPage();
    await pickDate('Taper end date', '2027-01-18');

    await pressRadio('Recent use: 9');

    expect(screen.getByText('9 pouches a day to 0 in 10 days')).toBeOnTheScreen();
  });

  test('asks before a chosen end date is discarded', async () => {
    await openExtensionPage();
    await pickDate('Taper end date', '2027-01-18');

    await pressButton('Back');

    expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
  });

  test('saves the recent dose as today’s limit', async () => {
    await openExtensionPage();
    await pressRadio('Recent use: 9');

    await pressButton('Start new plan');

    expect(screen.getByLabelText('Pouches today: not logged, limit 9')).toBeOnTheScreen();
  });
});

describe('a new plan after three days over the limit', () => {
  async function startNewPlan() {
    await renderAppWithTaper({ taper: OVER_LIMIT_TAPER });
    await pressButton('New plan');
    await pressButton('Start new plan');
  }

  test('starts from the recent dose and keeps today’s total', async () => {
    await startNewPlan();

    expect(screen.getByLabelText('Pouches today: 11, limit 12')).toBeOnTheScreen();
  });

  test('removes the offer', async () => {
    await startNewPlan();

    expect(screen.queryByText('New plan')).not.toBeOnTheScreen();
  });

  test('keeps the earlier days and their limits in the chart', async () => {
    await startNewPlan();

    await pressButton(/^Your taper/);

    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart of the daily limit, from 10 pouches on Jan 6 to 0 pouches on Feb 5. 3 days logged, 2 above plan.',
    );
  });
});

test.each([
  { source: /^Recent use/, expected: '12 pouches a day to 0 in 88 days' },
  { source: /^Last limit/, expected: '10 pouches a day to 0 in 88 days' },
])('proposes "$expected" when the active plan has 88 days left', async ({ source, expected }) => {
  await renderAppWithTaper({ taper: { ...OVER_LIMIT_TAPER, durationDays: 90 } });
  await pressButton('New plan');

  await pressRadio(source);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('returns to an SOS result that covers a half-filled form', async () => {
  await openUsedResultOverForm();
  await pressButton('New plan');

  await pressButton('Start new plan');

  expect(queryHeading('Added to today’s dose')).toBeOnTheScreen();
});
