import { screen } from '@testing-library/react-native';

import { DEVICE_USAGE, LIQUID_USAGE } from '../../../test/factories/taper';
import { renderAppWithTaper } from '../../../test/flows/openTaper';
import { completeSosSteps, startSosMission } from '../../../test/flows/sosActions';
import { pressButton } from '../../../test/support/userActions';

test.each([
  ['pouches', { nicotineType: 'pouch' }, /^We counted 1 pouch\./],
  ['devices', DEVICE_USAGE, /^We counted 1 puff\./],
  ['liquid', LIQUID_USAGE, /^We counted 1 puff \(0\.1 ml is about 30 puffs\)\./],
])('states the amount added to a taper of %s', async (_, usage, expectedText) => {
  const app = await renderAppWithTaper({ taper: { usage } });
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a tip when the added amount exceeds the limit', async () => {
  const app = await renderAppWithTaper({ taper: { doses: [10] } });
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(screen.getByText(/^Above plan today/)).toBeOnTheScreen();
});
