import { screen } from '@testing-library/react-native';

import { buildTaperRecords } from '../../../../test/factories/taper';
import { openSettings } from '../../../../test/flows/openSettings';
import { queryButton } from '../../../../test/queries';

function openRecordAfterTaper() {
  const records = { ...buildTaperRecords({ elapsedDays: 30, doses: [8, 7] }), landing: null };
  return openSettings({ records, rowTitle: 'Your record' });
}

test('lists the completed taper with its savings', async () => {
  await openRecordAfterTaper();

  expect(queryButton('From 10 pouches a day Began Dec 9, 2026 · $1.50 saved')).toBeOnTheScreen();
});

test('adds the taper savings to the total', async () => {
  await openRecordAfterTaper();

  expect(screen.getByLabelText('$33.38 saved in total')).toBeOnTheScreen();
});
