import { fireEvent, screen } from '@testing-library/react-native';

import { buildTaperRecords, DEVICE_USAGE } from '../../../test/factories/taper';
import { openTaperPage } from '../../../test/flows/openTaper';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/userActions';

test('describes the logged days in the label of the chart', async () => {
  await openTaperPage({ taper: { elapsedDays: 2, doses: [11, null, 4] } });

  expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
    /2 days logged, 1 above plan\.$/,
  );
});

test('draws the chart once its width is known', async () => {
  await openTaperPage({ taper: { elapsedDays: 2, doses: [11, null, 4] } });
  const chart = screen.getByRole('img', { name: /^Chart/ });

  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 316 } } });

  expect(chart).not.toBeEmptyElement();
});

test('opens when the current limit exceeds that of the first plan', async () => {
  const records = buildTaperRecords({ usage: { nicotineType: 'pouch', baselineDaily: 15 } });
  const { profile, taperPlans } = buildTaperRecords({ elapsedDays: 30 });
  const firstPlan = { ...taperPlans[0], status: 'completed', completedAt: profile.quitAt };
  await renderApp({ records: { ...records, taperPlans: [firstPlan, ...records.taperPlans] } });

  await pressButton(/^Your taper/);

  expect(screen.getByText('From 15 pouches a day to 0 on Jan 28.')).toBeOnTheScreen();
});

describe.each([
  {
    doses: [9, 9, 9],
    title: 'On the way down',
    description: 'Your limit is 9 pouches a day, down from 10.',
  },
  {
    doses: [11, 12, 15],
    title: 'Find your pace',
    description: 'Your limit is 9 pouches a day. Lately you’ve logged about 12.',
  },
])('after the doses $doses', ({ doses, title, description }) => {
  test.each([title, description])('the heading says "%s"', async expected => {
    await openTaperPage({ taper: { elapsedDays: 3, doses } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test('counts the steps that are not listed before Day 0', async () => {
  await openTaperPage();

  expect(screen.getByText('After 6 more steps')).toBeOnTheScreen();
});

test.each([
  [[10, 11, null, 9], '2 of 3 logged days within plan'],
  [[11], '1 day logged'],
])('titles the history of the doses %j with "%s"', async (doses, expected) => {
  await openTaperPage({ taper: { elapsedDays: 4, doses } });

  await pressButton('All earlier days');

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('saves the total of an earlier day', async () => {
  const app = await openTaperPage({ taper: { elapsedDays: 5 } });
  await pressButton('All earlier days');
  await pressButton(/^Jan 3/);
  await enterText('Pouches in total', '7');

  await pressButton('Save');

  expect((await app.readRecords()).taperDays).toMatchObject([{ date: '2027-01-03', actual: 7 }]);
});

test.each([
  [0, '6 cans to reach Day 0'],
  [12, 'One last can'],
  [19, 'Nothing more to buy'],
])('on day %i states the supply as "%s"', async (elapsedDays, expected) => {
  await openTaperPage({ taper: { elapsedDays } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('tells a vape user that not smoking comes first', async () => {
  await openTaperPage({ taper: { usage: DEVICE_USAGE } });

  expect(screen.getByText('Not smoking comes first')).toBeOnTheScreen();
});

test('does not mention smoking to a pouch user', async () => {
  await openTaperPage();

  expect(screen.queryByText('Not smoking comes first')).not.toBeOnTheScreen();
});
