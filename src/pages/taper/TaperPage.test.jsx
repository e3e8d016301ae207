import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_USAGE } from '../../../test/factories/taper';
import { openTaperPage } from '../../../test/flows/openTaper';
import { enterText, pressButton } from '../../../test/userActions';

test('describes the logged days in the label of the chart', async () => {
  await openTaperPage({ elapsedDays: 2, doses: [11, null, 4] });
  const chart = screen.getByRole('img', { name: /^Chart/ });

  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 316 } } });

  expect(chart).toHaveAccessibleName(/2 days logged, 1 above plan\.$/);
});

test('saves the total of an earlier day', async () => {
  const app = await openTaperPage({ elapsedDays: 5 });
  await pressButton('All earlier days');
  await pressButton(/^Jan 3/);
  await enterText('Pouches in total', '7');

  await pressButton('Save');

  expect((await app.readRecords()).taperDays).toMatchObject([{ date: '2027-01-03', actual: 7 }]);
});

test.each([
  [0, '6 cans to reach Day 0'],
  [12, 'One last can'],
])('on day %i states the supply as "%s"', async (elapsedDays, expected) => {
  await openTaperPage({ elapsedDays });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('tells a vape user that not smoking comes first', async () => {
  await openTaperPage({ usage: DEVICE_USAGE });

  expect(screen.getByText('Not smoking comes first')).toBeOnTheScreen();
});

test('does not mention smoking to a pouch user', async () => {
  await openTaperPage();

  expect(screen.queryByText('Not smoking comes first')).not.toBeOnTheScreen();
});
